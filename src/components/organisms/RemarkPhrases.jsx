import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING, TOUCH_SIZE } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import IconLabel from '../atoms/IconLabel.jsx';
import Touchable from '../atoms/Touchable.jsx';

const PHRASE_KEYS = ['cleared', 'followUp', 'inspection', 'customerAbsent'];

function appendSentence(text, sentence) {
  const trimmedText = text.trimEnd();
  if (trimmedText === '') {
    return sentence;
  }
  return /[.!?]$/.test(trimmedText) ? `${trimmedText} ${sentence}` : `${trimmedText}\n${sentence}`;
}

/** Common closing remarks. One tap adds a phrase to `remark`, once. */
export default function RemarkPhrases({ remark, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={layoutStyles.wrappingRow}>
      {PHRASE_KEYS.map((key) => {
        const phrase = t(`finish.phrases.${key}`);
        const isAdded = remark.includes(phrase);
        return (
          <Touchable
            key={key}
            onPress={() => onChange(isAdded ? remark : appendSentence(remark, `${phrase}.`))}
            style={[styles.chip, { backgroundColor: colors.primaryContainer }]}
          >
            <IconLabel icon={isAdded ? 'check' : 'plus'} color="primary">
              {phrase}
            </IconLabel>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: TOUCH_SIZE.minimum / 2,
  },
});
