import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { FONTS, RADIUS, SPACING, TOUCH_SIZE } from '../../core/theme.js';
import ErrorText from './ErrorText.jsx';
import Text from './Text.jsx';

/**
 * A labelled input with its error below it. With a `unit` it shows a large figure behind that
 * unit. `trailing` is a control inside the frame.
 */
export default function TextField({ ref, label, errorText, unit, trailing, ...props }) {
  const { colors } = useTheme();
  const input = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => input.current);

  const focusTone = isFocused ? 'primary' : 'muted';
  const tone = errorText ? 'error' : focusTone;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: colors[tone],
    outlineColor: colors[tone],
  };

  return (
    <View style={styles.container}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current.focus()}
        style={[styles.frame, frameColors, isFocused && styles.focusedFrame]}
      >
        <Text aria-hidden variant="caption" color={tone}>
          {label}
        </Text>
        <View style={styles.inputRow}>
          {unit && <Text variant="figure">{unit}</Text>}
          <TextInput
            ref={input}
            dense
            // iOS scrolls a multiline input into view only if it does not scroll itself.
            scrollEnabled={!props.multiline}
            aria-label={label}
            maxFontSizeMultiplier={unit ? 1.3 : 2}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            underlineStyle={styles.underline}
            style={styles.input}
            contentStyle={[styles.text, unit && styles.figure, props.multiline && styles.multiline]}
            {...props}
          />
          {trailing}
        </View>
      </Pressable>
      <ErrorText message={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  frame: {
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  focusedFrame: { outlineWidth: 1, outlineStyle: 'solid' },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: -SPACING.sm },
  input: { flex: 1, paddingHorizontal: 0, backgroundColor: 'transparent', fontSize: 17 },
  text: { minHeight: TOUCH_SIZE.minimum },
  figure: { minHeight: 64, fontFamily: FONTS.bold, fontSize: 36 },
  multiline: { minHeight: 84 },
  underline: { display: 'none' },
});
