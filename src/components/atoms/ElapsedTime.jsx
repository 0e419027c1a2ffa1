import { useTranslation } from 'react-i18next';
import { formatSeconds } from '../../helpers/format.js';
import { useClockValue } from '../../hooks/useClock.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Text from './Text.jsx';

/** The only component that renders every second. Its spoken label changes once a minute. */
export default function ElapsedTime({ startAt, ...textProps }) {
  const { t } = useTranslation();
  const seconds = useClockValue((now) => Math.max(0, Math.floor((now - startAt) / 1000)), startAt);
  const minutes = Math.floor(seconds / 60);
  return (
    <Text
      role="timer"
      aria-label={t('timer.elapsed', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })}
      style={layoutStyles.noShrink}
      {...textProps}
    >
      {formatSeconds(seconds)}
    </Text>
  );
}
