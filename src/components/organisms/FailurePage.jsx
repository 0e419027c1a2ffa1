import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import StatusMessage from '../molecules/StatusMessage.jsx';
import Toolbar from '../molecules/Toolbar.jsx';

/** Replaces the app after a `crash`, or when its `storage` does not open. */
export default function FailurePage({ kind, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <Toolbar title={t('app.name')} />
      <ScrollView contentContainerStyle={layoutStyles.screenContent}>
        <StatusMessage
          icon="alert"
          title={t(`failure.${kind}.title`)}
          message={t(`failure.${kind}.message`)}
        >
          <Button mode="contained" label={t('actions.retry')} onPress={onRetry} />
        </StatusMessage>
      </ScrollView>
    </View>
  );
}
