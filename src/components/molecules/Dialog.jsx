import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../core/theme.js';
import Button from '../atoms/Button.jsx';
import TapGuard from '../atoms/TapGuard.jsx';
import Text from '../atoms/Text.jsx';

/**
 * A question with its answers stacked as `children`, above a Cancel button. It is shown while
 * mounted. Touching the backdrop does not close it, because gloves do that by accident.
 */
export default function Dialog({ title, message, cancelLabel, onCancel, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        overlayAccessibilityLabel={t('dialog.backdrop')}
        onDismiss={onCancel}
        style={styles.margins}
        contentContainerStyle={[styles.surface, { backgroundColor: colors.surface }]}
      >
        <ScrollView role="dialog" aria-label={title} aria-modal>
          <TapGuard resetKey={title} style={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {Boolean(message) && <Text>{message}</Text>}
            {children}
            <Button mode="text" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
          </TapGuard>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  margins: { paddingVertical: SPACING.lg },
  surface: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    // On iOS this is relative to the content's own height, so less than 100% clips it.
    maxHeight: '100%',
    borderRadius: RADIUS,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
