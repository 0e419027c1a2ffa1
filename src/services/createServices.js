import AccountService from './account/AccountService.js';
import LanguageSetting from './account/LanguageSetting.js';
import ApiClient from './api/ApiClient.js';
import Clock from './Clock.js';
import LocalDatabase from './database/LocalDatabase.js';
import { readSettings, writeSetting } from './database/settingQueries.js';

/**
 * Opens the local database and restores the signed-in user. Never waits for the network.
 * @param {object} device The device's services; see `device/createDevice.js`.
 */
export default async function createServices(device) {
  const database = await LocalDatabase.open(device.openDatabase);
  const settings = await database.read(readSettings);
  const clock = new Clock({
    systemClock: device.systemClock,
    offsetMs: settings.clockOffsetMs,
    saveOffset: (offsetMs) =>
      database.write((connection) => writeSetting(connection, 'clockOffsetMs', offsetMs)),
  });
  const apiClient = new ApiClient({ device, clock });
  const account = new AccountService({ device, database, clock, apiClient });
  await account.restore(settings.user);
  return { account, clock, language: new LanguageSetting(database, settings.language) };
}
