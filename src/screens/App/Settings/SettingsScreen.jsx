import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import Card from '../../../components/atoms/Card.jsx';
import Icon from '../../../components/atoms/Icon.jsx';
import Text from '../../../components/atoms/Text.jsx';
import ChoiceRow from '../../../components/molecules/ChoiceRow.jsx';
import RowList from '../../../components/molecules/RowList.jsx';
import Section from '../../../components/molecules/Section.jsx';
import { useServices } from '../../../context/ServicesContext.js';
import { useSession } from '../../../context/SessionContext.js';
import { useToday } from '../../../hooks/useClock.js';
import { useLanguageChoice } from '../../../hooks/useLanguage.js';
import useRunAction from '../../../hooks/useRunAction.js';
import { useDay } from '../../../hooks/useSchedule.js';
import layoutStyles from '../../../styles/layoutStyles.js';
import settingsStyles from '../../../styles/settingsStyles.js';
import AppScreen from '../common/AppScreen.jsx';
import SignOutDialog from './SignOutDialog.jsx';
import SyncState from './SyncState.jsx';

const LANGUAGE_CHOICES = ['device', 'nl', 'fr'];

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { language } = useServices();
  const runAction = useRunAction();
  const selectedChoice = useLanguageChoice();
  const { isFetched, crewName } = useDay(useToday());
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <AppScreen title={t('settings.title')}>
      <Card style={settingsStyles.profile}>
        <Card color="primaryContainer" style={settingsStyles.avatar}>
          <Icon name="account" color="primary" size={28} />
        </Card>
        <View style={layoutStyles.fill}>
          <Text variant="heading">{user.displayName}</Text>
          {isFetched && <Text color="muted">{crewName ?? t('settings.noCrew')}</Text>}
        </View>
      </Card>
      <Section icon="translate" title={t('settings.language')}>
        <RowList
          role="radiogroup"
          aria-label={t('settings.language')}
          style={settingsStyles.languages}
        >
          {LANGUAGE_CHOICES.map((choice) => (
            <ChoiceRow
              key={choice}
              role="radio"
              label={t(`settings.languages.${choice}`)}
              isChecked={choice === selectedChoice}
              onPress={() => runAction(language.saveChoice(choice))}
              style={settingsStyles.languageRow}
            />
          ))}
        </RowList>
      </Section>
      <SyncState />
      <Button
        tone="error"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setIsSigningOut(true)}
      />
      <Text variant="caption" color="muted" style={layoutStyles.centeredText}>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </Text>
      {isSigningOut && <SignOutDialog onCancel={() => setIsSigningOut(false)} />}
    </AppScreen>
  );
}
