import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext.js';
import { FONTS } from '../../core/theme.js';

// Text that is large already grows less with the device's text size, so that figures stay whole.
const MAX_FONT_SCALES = { display: 1, figure: 1.3, title: 1.3, tile: 1.3 };

/** `variant` is a key of the styles below, and `color` a key of the theme's colours. */
function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
      style={[styles.base, styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

export default memo(Text);

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  display: { fontFamily: FONTS.bold, fontSize: 42, lineHeight: 48 },
  figure: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 25 },
  tile: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
  label: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
});
