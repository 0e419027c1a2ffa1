import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import App from './App.js';
import NativeDateTimePicker from './src/components/molecules/NativeDateTimePicker.jsx';
import createDevice from './src/services/device/createDevice.js';
import parseApiUrl from './src/services/device/parseApiUrl.js';
import secureStore from './src/services/device/secureStore.js';

const device = createDevice({
  apiUrl: parseApiUrl(Constants.expoConfig.extra.apiUrl, { isDevelopment: __DEV__ }),
  secureStore,
  openUrl: openURL,
  DateTimePicker: NativeDateTimePicker,
});

registerRootComponent(() => <App device={device} />);
