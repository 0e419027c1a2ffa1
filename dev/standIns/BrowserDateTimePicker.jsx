import { useState } from 'react';
import PickerDialog from '../../src/components/molecules/PickerDialog.jsx';

const INPUT_STYLE = { font: '24px sans-serif', padding: 12, borderRadius: 12, border: '1px solid' };

/** Stands in for `NativeDateTimePicker`, with the browser's own input. */
export default function BrowserDateTimePicker({ mode, title, value, maximumDate, ...events }) {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <PickerDialog
      title={title}
      onConfirm={() => events.onConfirm(selectedValue || value)}
      onCancel={events.onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        value={selectedValue}
        max={maximumDate}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={INPUT_STYLE}
      />
    </PickerDialog>
  );
}
