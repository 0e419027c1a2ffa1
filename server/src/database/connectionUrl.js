import { userInfo } from 'node:os';
import pg from 'pg';

/**
 * Adds the operating system's user to a `databaseUrl` that names none, as psql does.
 * pg consults only PGUSER and USER, which service managers often leave unset.
 */
export function addDefaultUser(databaseUrl) {
  if (new pg.Client(databaseUrl).user) {
    return databaseUrl;
  }
  const url = new URL(databaseUrl);
  url.searchParams.set('user', userInfo().username);
  return url.href;
}
