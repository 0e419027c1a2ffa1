import { convertToSnakeCase } from '../../../server/src/database/namingStrategy.js';
import HttpClient from '../../../src/services/api/HttpClient.js';
import { startApiServer } from '../../support/apiServer.js';
import { connectOffice } from '../../support/office.js';
import { createTestDatabase } from '../../support/postgres.js';
import { createManualClock } from '../../support/testDevice.js';

/** Starts the real server on a new PostgreSQL database, with a manual clock and an office. */
export default async function startBackend() {
  const database = await createTestDatabase();
  const office = connectOffice(database.url);
  // These tests never crash PostgreSQL, so a commit need not wait for the disk.
  await office.query(`ALTER DATABASE ${database.name} SET synchronous_commit = off`);
  await office.query('SET synchronous_commit = off');
  const clock = createManualClock(0);
  const server = await startApiServer({ databaseUrl: database.url, clock });

  return {
    clock,
    office,
    url: server.url,
    httpClient: new HttpClient(server.url),

    /** Sets the camelCase `fields` of the row `id`, as the office does. */
    updateRow(tableName, id, fields) {
      const assignments = Object.keys(fields).map(
        (name, index) => `${convertToSnakeCase(name)} = $${index + 2}`,
      );
      const sql = `UPDATE ${tableName} SET ${assignments} WHERE id = $1`;
      return office.query(sql, [id, ...Object.values(fields)]);
    },

    async close() {
      await server.close();
      await office.close();
      await database.drop();
    },
  };
}
