import { expect, test as baseTest } from '@playwright/test';
import { createTestDatabase } from '../../support/postgres.js';
import Scenario from './Scenario.js';

export { expect };

/** Adds `scenario`, and fails any test during which the app logged a warning or an error. */
export const test = baseTest.extend({
  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database.url);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async scenario({ browser, databaseUrl }, provide) {
    const scenario = await Scenario.start(browser, databaseUrl);
    await provide(scenario);
    await scenario.close();
    expect(scenario.phones.flatMap((phone) => phone.consoleProblems)).toEqual([]);
  },
});

/** Waits until the office's database holds `expectedLines`; see `Scenario.readTimesheet`. */
export function expectTimesheet(scenario, expectedLines, user) {
  return expect.poll(() => scenario.readTimesheet(user)).toEqual(expectedLines);
}

/** Waits until the rows of `relation` for `order` match `expectedRows`. */
export function expectRows(scenario, relation, order, expectedRows) {
  return expect.poll(() => scenario.readRows(relation, order)).toMatchObject(expectedRows);
}
