import { parseKeyValueRows } from './settingQueries.js';

/**
 * Everything that the phone stores for one user. Treated as immutable.
 * @typedef {object} Records
 * @property {{days: object[], departedOrders: object[]}} snapshot The last fetch.
 * @property {number | null} syncedAt
 * @property {object[]} outbox Writes that the server has not answered, oldest first.
 * @property {object[]} acknowledgements Answered writes that `snapshot` may not include yet.
 * @property {object[]} notices
 * @property {{id: string, remark: string}[]} drafts Closing remarks, by order id.
 */

const LIST_TABLES = ['outbox', 'acknowledgements', 'notices', 'drafts'];
const EMPTY_CACHE = { snapshot: { days: [], departedOrders: [] }, syncedAt: null };

/** @returns {Promise<Records>} */
export async function readRecords(connection, userId) {
  const cacheRows = await connection.getAllAsync('SELECT key, value FROM cache WHERE user_id = ?', [
    userId,
  ]);
  const records = { ...EMPTY_CACHE, ...parseKeyValueRows(cacheRows) };
  for (const table of LIST_TABLES) {
    const rows = await connection.getAllAsync(
      `SELECT value FROM ${table} WHERE user_id = ? ORDER BY sequence`,
      [userId],
    );
    records[table] = rows.map(({ value }) => JSON.parse(value));
  }
  return records;
}

async function writeListChanges(connection, { table, userId, previousItems, nextItems }) {
  const nextIds = new Set(nextItems.map(({ id }) => id));
  for (const { id } of previousItems.filter((item) => !nextIds.has(item.id))) {
    await connection.runAsync(`DELETE FROM ${table} WHERE user_id = ? AND id = ?`, [userId, id]);
  }
  const storedItems = new Set(previousItems);
  for (const item of nextItems.filter((nextItem) => !storedItems.has(nextItem))) {
    await connection.runAsync(
      `INSERT INTO ${table} (user_id, id, value) VALUES (?, ?, ?)
       ON CONFLICT (user_id, id) DO UPDATE SET value = excluded.value`,
      [userId, item.id, JSON.stringify(item)],
    );
  }
}

/** Writes what differs, by identity, between two versions of a user's `Records`. */
export async function writeRecordChanges(connection, userId, previous, next) {
  for (const key of Object.keys(EMPTY_CACHE).filter((name) => previous[name] !== next[name])) {
    await connection.runAsync(
      'INSERT OR REPLACE INTO cache (user_id, key, value) VALUES (?, ?, ?)',
      [userId, key, JSON.stringify(next[key])],
    );
  }
  for (const table of LIST_TABLES.filter((name) => previous[name] !== next[name])) {
    await writeListChanges(connection, {
      table,
      userId,
      previousItems: previous[table],
      nextItems: next[table],
    });
  }
}

/** Deletes what the server can send again. */
export async function deleteCache(connection, userId) {
  await connection.runAsync('DELETE FROM cache WHERE user_id = ?', [userId]);
  await connection.runAsync('DELETE FROM acknowledgements WHERE user_id = ?', [userId]);
}

/** Counts the outbox items of all users. */
export async function countOutboxItems(connection) {
  const [{ count }] = await connection.getAllAsync('SELECT count(*) AS count FROM outbox');
  return count;
}
