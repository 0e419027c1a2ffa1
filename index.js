import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import App from './App.js';
import NativeDateTimePicker from './src/components/molecules/NativeDateTimePicker.jsx';
import createDevice from './src/services/device/createDevice.js';
import secureStore from './src/services/device/secureStore.js';

const device = createDevice({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  secureStore,
  openUrl: openURL,
  DateTimePicker: NativeDateTimePicker,
});

registerRootComponent(() => <App device={device} />);
