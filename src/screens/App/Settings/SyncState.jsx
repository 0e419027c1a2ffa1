import { toTimeString } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/atoms/Card.jsx';
import IconLabel from '../../../components/atoms/IconLabel.jsx';
import Text from '../../../components/atoms/Text.jsx';
import useSyncProblem from '../../../hooks/useSyncProblem.js';
import { usePendingCount, useSyncedAt } from '../../../hooks/useWorkStore.js';
import layoutStyles from '../../../styles/layoutStyles.js';

export default function SyncState() {
  const { t } = useTranslation();
  const count = usePendingCount();
  const syncedAt = useSyncedAt();
  const problem = useSyncProblem();

  return (
    <Card>
      <View style={layoutStyles.spreadRow}>
        {count > 0 ? (
          <IconLabel icon="cloud-upload" iconColor="warning" variant="body">
            {t('sync.pendingItems', { count })}
          </IconLabel>
        ) : (
          <IconLabel icon="check-all" iconColor="success" variant="body">
            {t('sync.allSynced')}
          </IconLabel>
        )}
        {syncedAt !== null && !problem && <Text color="muted">{toTimeString(syncedAt)}</Text>}
      </View>
      {problem && (
        <IconLabel icon="cloud-off-outline" color="warning">
          {problem}
        </IconLabel>
      )}
    </Card>
  );
}
