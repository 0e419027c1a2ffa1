import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconLabel from '../../../components/atoms/IconLabel.jsx';
import useSyncProblem from '../../../hooks/useSyncProblem.js';
import { usePendingCount } from '../../../hooks/useWorkStore.js';
import scheduleStyles from '../../../styles/scheduleStyles.js';

export default function SyncBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const problem = useSyncProblem();
  const count = usePendingCount();

  return (
    problem && (
      <View style={[scheduleStyles.banner, { backgroundColor: colors.warningContainer }]}>
        <IconLabel icon="cloud-off-outline" color="warning">
          {problem}
        </IconLabel>
        {count > 0 && (
          <IconLabel icon="cloud-upload" iconColor="warning" variant="caption">
            {t('sync.pendingItems', { count })}
          </IconLabel>
        )}
      </View>
    )
  );
}
