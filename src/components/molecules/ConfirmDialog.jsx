import Button from '../atoms/Button.jsx';
import Dialog from './Dialog.jsx';

export default function ConfirmDialog({ confirmLabel, tone, onConfirm, children, ...props }) {
  return (
    <Dialog {...props}>
      {children}
      <Button mode="contained" tone={tone} label={confirmLabel} onPress={onConfirm} />
    </Dialog>
  );
}
