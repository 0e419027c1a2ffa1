import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { STATUS_TONES } from '../../core/theme.js';
import Text from './Text.jsx';

export default function StatusChip({ status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = STATUS_TONES[status];
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="captionStrong" color={tone}>
        {t(`statuses.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: 999 },
});
