export const parseKeyValueRows = (rows) =>
  Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));

/** Reads the phone's settings: `user`, `language` and `clockOffsetMs`. */
export async function readSettings(connection) {
  return parseKeyValueRows(await connection.getAllAsync('SELECT key, value FROM settings'));
}

export async function writeSetting(connection, key, value) {
  await connection.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
