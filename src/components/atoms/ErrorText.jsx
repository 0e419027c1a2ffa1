import useAnnouncement from '../../hooks/useAnnouncement.js';
import IconLabel from './IconLabel.jsx';

/** An error beside a field or a button. Renders nothing without a `message`. */
export default function ErrorText({ message }) {
  useAnnouncement(message);
  return message ? (
    <IconLabel role="alert" icon="alert" color="error">
      {message}
    </IconLabel>
  ) : null;
}
