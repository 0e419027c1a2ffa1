import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import useAccount from '../hooks/useAccount.js';
import { useApplyLanguage } from '../hooks/useLanguage.js';
import FinishScreen from '../screens/App/Finish/FinishScreen.jsx';
import PaymentScreen from '../screens/App/Payment/PaymentScreen.jsx';
import ScheduleScreen from '../screens/App/Schedule/ScheduleScreen.jsx';
import SettingsScreen from '../screens/App/Settings/SettingsScreen.jsx';
import SessionProvider from '../screens/App/common/SessionProvider.jsx';
import withOrder from '../screens/App/common/withOrder.jsx';
import TimeEntryScreen from '../screens/App/TimeEntry/TimeEntryScreen.jsx';
import TimeLogScreen from '../screens/App/TimeLog/TimeLogScreen.jsx';
import WorkOrderScreen from '../screens/App/WorkOrder/WorkOrderScreen.jsx';
import SignInScreen from '../screens/Auth/SignInScreen.jsx';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const ORDER_SCREENS = Object.entries({
  WorkOrder: WorkOrderScreen,
  TimeLog: TimeLogScreen,
  TimeEntry: TimeEntryScreen,
  Payment: PaymentScreen,
  Finish: FinishScreen,
}).map(([name, Screen]) => <Stack.Screen key={name} name={name} component={withOrder(Screen)} />);

function StackContainer({ children }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('app.name') }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}

export default function RootNavigator() {
  const { session } = useAccount();
  useApplyLanguage(session?.user.locale);

  if (!session) {
    return (
      <StackContainer>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </StackContainer>
    );
  }
  return (
    <SessionProvider session={session}>
      <StackContainer>
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        {ORDER_SCREENS}
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </StackContainer>
    </SessionProvider>
  );
}
