import { existsSync } from 'node:fs';
import pg from 'pg';
import { addDefaultUser } from '../server/src/database/connectionUrl.js';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

// Like psql, prefer the Unix socket: a default installation asks for a password only over TCP.
const findLocalHost = (port) =>
  SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`)) ??
  'localhost';

/** Returns the URL of an existing database: DATABASE_URL, or else PG* and the local defaults. */
export function getMaintenanceUrl({ DATABASE_URL, PGDATABASE, PGHOST, PGPORT } = process.env) {
  if (DATABASE_URL) {
    return addDefaultUser(DATABASE_URL);
  }
  const port = PGPORT || 5432;
  const url = new URL(`postgresql://localhost:${port}/${PGDATABASE || 'postgres'}`);
  url.searchParams.set('host', PGHOST || findLocalHost(port));
  return addDefaultUser(url.href);
}

/** Returns the URL of `databaseName` on the same server as `getMaintenanceUrl()`. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one server-level statement, such as CREATE DATABASE, and returns its rows. */
export async function queryServer(sql, parameters) {
  const client = new pg.Client({
    connectionString: getMaintenanceUrl(),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName) {
  const rows = await queryServer('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rows.length === 0) {
    // template0 accepts no connections, so copying it cannot fail because it is in use.
    await queryServer(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}
