import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import sqlite from 'node-sqlite3-wasm';
import createServices from '../../src/services/createServices.js';
import { createSqliteConnection } from '../support/sqliteConnection.js';
import { createTestDevice } from '../support/testDevice.js';

test('a failed start releases the database file for the next attempt', async (testContext) => {
  const directory = mkdtempSync(join(tmpdir(), 'sifon-'));
  let database;
  testContext.after(() => {
    database.close();
    rmSync(directory, { recursive: true });
  });

  function startApp(beforeStatement) {
    database = new sqlite.Database(join(directory, 'sifon.db'));
    const connection = {
      ...createSqliteConnection(database, beforeStatement),
      closeAsync: async () => database.close(),
    };
    return createServices(
      createTestDevice({ httpClient: {}, openDatabase: async () => connection }),
    );
  }

  await assert.rejects(startApp((sql) => assert.doesNotMatch(sql, /FROM settings/)));
  await startApp();

  assert.deepEqual(database.get('PRAGMA journal_mode'), { journal_mode: 'wal' });
});
