import { useState } from 'react';
import { useDevice } from '../context/DeviceContext.js';

/**
 * Returns `openPicker({ mode, title, value, maximumDate, onConfirm })` and the `picker` element
 * to render.
 */
export default function usePicker() {
  const { DateTimePicker } = useDevice();
  const [request, setRequest] = useState(null);

  function handleConfirm(value) {
    setRequest(null);
    request.onConfirm(value);
  }

  return {
    openPicker: setRequest,
    picker: request && (
      <DateTimePicker {...request} onConfirm={handleConfirm} onCancel={() => setRequest(null)} />
    ),
  };
}
