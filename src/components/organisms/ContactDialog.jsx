import { useTranslation } from 'react-i18next';
import Button from '../atoms/Button.jsx';
import Text from '../atoms/Text.jsx';
import Dialog from '../molecules/Dialog.jsx';

/** @param {{dialog: object}} props `dialog` comes from `useContactActions`. */
export default function ContactDialog({ dialog, onCall, onCopy, onClose }) {
  const { t } = useTranslation();
  const { kind, text, numbers = [] } = dialog;
  return (
    <Dialog
      title={t(`contact.${kind}.title`)}
      message={t(`contact.${kind}.message`)}
      cancelLabel={t('actions.close')}
      onCancel={onClose}
    >
      {numbers.map((number, index) => (
        <Button key={index} icon="phone" label={number.text} onPress={() => onCall(number)} />
      ))}
      {Boolean(text) && (
        <>
          <Text selectable variant="heading">
            {text}
          </Text>
          <Button mode="contained" icon="content-copy" label={t('contact.copy')} onPress={onCopy} />
        </>
      )}
    </Dialog>
  );
}
