import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../core/theme.js';
import IconButton from '../atoms/IconButton.jsx';
import Text from '../atoms/Text.jsx';

function Toolbar({ title, subtitle, actions, onBack, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.bar, paddingTop: insets.top }}>
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.leadingTitles]}>
          <Text role="heading" variant="title" color="onBar" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onBarMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

export default memo(Toolbar);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 68, padding: SPACING.xs },
  titles: { flex: 1, padding: SPACING.xs },
  leadingTitles: { paddingLeft: SPACING.md },
});
