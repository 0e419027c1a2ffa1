import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from '../App.js';
import createDevice from '../src/services/device/createDevice.js';
import BrowserDateTimePicker from './standIns/BrowserDateTimePicker.jsx';
import browserSecureStore from './standIns/browserSecureStore.js';
import showOpenedUrl from './standIns/showOpenedUrl.js';

const device = createDevice({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  secureStore: browserSecureStore,
  openUrl: showOpenedUrl,
  DateTimePicker: BrowserDateTimePicker,
});

registerRootComponent(() => <App device={device} />);
