// Writes the README's screenshots to docs/screenshots/, from the real app and server.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../test/browser/support/chromium.js';
import exportWebApp from '../test/browser/support/exportWebApp.js';
import Scenario from '../test/browser/support/Scenario.js';
import { createTestDatabase } from '../test/support/postgres.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../docs/screenshots', import.meta.url));

async function saveScreenshot(phone, name, expectedText) {
  await phone.getText(expectedText).first().waitFor();
  await phone.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function captureDutchScreens(scenario) {
  const [firstOrder, order] = scenario.orders;
  await scenario.insertSegment(firstOrder, 'travel', '07:20', '07:47');
  await scenario.insertSegment(firstOrder, 'work', '07:47', '09:02');
  await scenario.insertSegment(order, 'travel', '09:02', '09:26');
  await scenario.insertSegment(order, 'break', '09:33', '09:48');
  await scenario.insertSegment(order, 'work', '09:48', null);
  const phone = await scenario.signIn(scenario.worker, { deviceScaleFactor: 2 });
  await phone.openOrder(firstOrder);
  await phone.finishOrder();
  await saveScreenshot(phone, 'schedule', 'Ontvangen door het kantoor');
  await phone.openOrder(order);
  await saveScreenshot(phone, 'work-order', 'Werk sinds');
  await phone.tap(/^Tijdregistratie/);
  await saveScreenshot(phone, 'time-log', 'Invullen');
  await phone.tap('Terug');
  await phone.recordPayment('85,50');
  await phone.expectSynced();
}

async function captureFrenchScreens(scenario) {
  const options = { deviceScaleFactor: 2, locale: 'fr-BE', colorScheme: 'dark' };
  const phone = await scenario.signIn(scenario.worker, options);
  await phone.openOrder(scenario.orders[1]);
  await phone.tap('Clôturer');
  await saveScreenshot(phone, 'finish', 'Arrêter et envoyer');
  await phone.setOffline(true);
  await phone.tap('Arrêter et envoyer');
  await saveScreenshot(phone, 'offline', 'Hors ligne');
}

exportWebApp();
const database = await createTestDatabase();
const browser = await chromium.launch(getLaunchOptions());
const scenario = await Scenario.start(browser, database.url);
try {
  await captureDutchScreens(scenario);
  await captureFrenchScreens(scenario);
} finally {
  await scenario.close();
  await browser.close();
  await database.drop();
}
