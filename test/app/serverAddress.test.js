import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import parseApiUrl from '../../src/services/device/parseApiUrl.js';

jest.mock('../../App.js', () => () => null);
jest.mock('../../src/components/molecules/NativeDateTimePicker.jsx', () => () => null);

const parseForRelease = (setting) => parseApiUrl(setting, { isDevelopment: false });

function loadEntry(apiUrl, { isDevelopment }) {
  Constants.expoConfig.extra.apiUrl = apiUrl;
  const developmentFlag = jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
  try {
    jest.isolateModules(() => jest.requireActual('../../index.js'));
  } finally {
    developmentFlag.restore();
  }
}

describe('parseApiUrl', () => {
  test.each([
    ['https://sifon.example.com', 'https://sifon.example.com'],
    ['  https://sifon.example.com/ \n', 'https://sifon.example.com'],
    ['HTTPS://Example.com:8443/api//', 'https://example.com:8443/api'],
  ])('normalizes %j', (setting, expected) => {
    expect(parseForRelease(setting)).toBe(expected);
  });

  test.each([
    [undefined, 'is not set'],
    ['  ', 'is not set'],
    ['http://sifon.example.com', 'starts with https://.'],
    ['sifon.example.com', 'starts with https://.'],
    ['localhost:3000', 'starts with https://.'],
    ['https://', 'starts with https://.'],
    ['https://user:secret@sifon.example.com', 'no credentials'],
    ['https://sifon.example.com/?key=1', 'query'],
  ])('rejects %j', (setting, expectedMessage) => {
    expect(() => parseForRelease(setting)).toThrow(expectedMessage);
  });
});

describe("the phone's entry", () => {
  test('refuses an http address in a release', () => {
    expect(() => loadEntry('http://192.168.1.20:3000', { isDevelopment: false })).toThrow('https');
  });

  test('accepts an http address in development', () => {
    expect(() => loadEntry('http://192.168.1.20:3000', { isDevelopment: true })).not.toThrow();
  });

  test("has NetInfo probe the server's /health instead of a third party", async () => {
    loadEntry('https://sifon.example.com', { isDevelopment: false });
    const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe('https://sifon.example.com/health');
    expect(await reachabilityTest({ status: 200 })).toBe(true);
  });
});
