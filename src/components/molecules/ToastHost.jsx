import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACING, TOUCH_SIZE } from '../../core/theme.js';
import Card from '../atoms/Card.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

const VISIBLE_MS = 7000;

const TOAST_RENDERERS = {
  error: ({ text1, isVisible, hide }) =>
    isVisible && (
      <Touchable onPress={hide} style={styles.toast}>
        <Card color="error">
          <Text role="alert" variant="captionStrong" color="onTone">
            {text1}
          </Text>
        </Card>
      </Touchable>
    ),
};

/** Shows toasts over the toolbar's title, clear of its buttons and above any dialog. */
export default function ToastHost({ theme }) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider theme={theme}>
      <Toast
        type="error"
        config={TOAST_RENDERERS}
        topOffset={insets.top + SPACING.xs}
        visibilityTime={VISIBLE_MS}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: { marginLeft: TOUCH_SIZE.minimum + SPACING.xs, marginRight: 2 * TOUCH_SIZE.minimum },
});
