import pg from 'pg';
import { waitUntil } from './assertions.js';

/** Opens a connection that closes when the test of `context` ends. */
export async function openConnection(context, databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  context.after(() => client.end());
  return client;
}

/** Runs `sql` in a transaction that holds its locks until the returned function commits it. */
export async function holdTransaction(context, databaseUrl, sql, parameters) {
  const client = await openConnection(context, databaseUrl);
  await client.query('BEGIN');
  await client.query(sql, parameters);
  return () => client.query('COMMIT');
}

/** Blocks each write that has an Idempotency-Key after its changes and before its commit. */
export const blockCommits = (context, databaseUrl) =>
  holdTransaction(context, databaseUrl, 'LOCK sifon.stored_responses IN SHARE MODE');

/** Waits until `count` requests on the test database wait for a lock. */
export function waitUntilBlocked(office, count = 1) {
  return waitUntil(async () => {
    const rows = await office.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'
         AND query NOT LIKE 'DELETE%' -- The cleanup of a server that has just started.`,
    );
    return rows.length >= count;
  });
}
