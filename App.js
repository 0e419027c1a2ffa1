import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import './i18n.js';
import ToastHost from './src/components/molecules/ToastHost.jsx';
import FailurePage from './src/components/organisms/FailurePage.jsx';
import { DeviceContext } from './src/context/DeviceContext.js';
import { ServicesContext } from './src/context/ServicesContext.js';
import { darkTheme, lightTheme } from './src/core/theme.js';
import useStartup from './src/hooks/useStartup.js';
import RootNavigator from './src/navigation/RootNavigator.jsx';

const renderCrashPage = ({ resetErrorBoundary }) => (
  <FailurePage kind="crash" onRetry={resetErrorBoundary} />
);

/** @param {{device: object}} props `device` comes from `createDevice`, called by the entry point. */
export default function App({ device }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { services, hasFailed, retry } = useStartup(device);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceContext value={device}>
        <PaperProvider theme={theme}>
          <StatusBar style={theme.statusBarStyle} />
          {hasFailed && <FailurePage kind="storage" onRetry={retry} />}
          {services && (
            <ServicesContext value={services}>
              <ErrorBoundary fallbackRender={renderCrashPage}>
                <RootNavigator />
              </ErrorBoundary>
            </ServicesContext>
          )}
        </PaperProvider>
        <ToastHost theme={theme} />
      </DeviceContext>
    </SafeAreaProvider>
  );
}
