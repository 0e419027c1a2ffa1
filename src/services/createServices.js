import AccountService from './account/AccountService.js';
import LanguageSetting from './account/LanguageSetting.js';
import ApiClient from './api/ApiClient.js';
import Clock from './Clock.js';
import LocalDatabase from './database/LocalDatabase.js';
import { readSettings, writeSetting } from './database/settingQueries.js';

async function restoreServices(device, database) {
  await database.initialize();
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

/**
 * Opens the local database and restores the signed-in user. Never waits for the network.
 * @param {object} device The device's services; see `device/createDevice.js`.
 */
export default async function createServices(device) {
  const connection = await device.openDatabase();
  try {
    return await restoreServices(device, new LocalDatabase(connection));
  } catch (error) {
    // Releases the lock for the next attempt.
    await connection.closeAsync();
    throw error;
  }
}
