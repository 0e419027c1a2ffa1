import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { FONTS, RADIUS, SPACING } from '../../core/theme.js';
import ErrorText from './ErrorText.jsx';

/** A labelled input with its error below it. `trailing` is a control inside the frame. */
export default function TextField({ label, errorText, isLarge, trailing, ...props }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const normalColor = isFocused ? colors.primary : colors.muted;
  const borderColor = errorText ? colors.error : normalColor;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor, outlineColor: borderColor },
          isFocused && styles.focusedFrame,
        ]}
      >
        <TextInput
          label={label}
          aria-label={label}
          error={Boolean(errorText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          underlineStyle={styles.underline}
          style={[styles.input, isLarge && styles.largeInput]}
          contentStyle={[isLarge && styles.largeText, props.multiline && styles.multilineText]}
          {...props}
        />
        {trailing}
      </View>
      <ErrorText message={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  focusedFrame: { outlineWidth: 1, outlineStyle: 'solid' },
  input: { flex: 1, backgroundColor: 'transparent', fontSize: 17 },
  largeInput: { height: 84 },
  largeText: { fontFamily: FONTS.bold, fontSize: 36 },
  multilineText: { minHeight: 96 },
  underline: { display: 'none' },
});
