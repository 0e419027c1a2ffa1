import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../core/theme.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import TapGuard from '../atoms/TapGuard.jsx';
import Text from '../atoms/Text.jsx';

/** Takes its own row rather than floating, so that it covers nothing. */
export default function UndoBar({ undo, onUndo }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = t(`undo.messages.${undo.action}`);
  useAnnouncement(message);

  return (
    <TapGuard
      resetKey={undo.createdAt}
      style={[layoutStyles.row, styles.bar, { backgroundColor: colors.mutedContainer }]}
    >
      <Text variant="caption" style={layoutStyles.fill}>
        {message}
      </Text>
      <Button mode="text" icon="undo" label={t(`undo.buttons.${undo.action}`)} onPress={onUndo} />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACING.md },
});
