import { Mutex } from 'async-mutex';
import MIGRATIONS from './migrations.js';

// A commit is one append and one fsync. With the exclusive lock, WAL needs no shared memory.
// The log is kept short, because every start after a kill reads all of it.
const CONNECTION_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 100;
`;

/** One SQLite connection behind one queue: overlapping transactions would corrupt each other. */
export default class LocalDatabase {
  #connection;
  #mutex = new Mutex();

  /** @param {object} connection An expo-sqlite database. */
  constructor(connection) {
    this.#connection = connection;
  }

  /** Configures the connection and brings the schema up to date. */
  async initialize() {
    await this.#connection.execAsync(CONNECTION_PRAGMAS);
    await this.#migrate();
  }

  /** Runs `task(connection)` between transactions. */
  read(task) {
    return this.#mutex.runExclusive(() => task(this.#connection));
  }

  /** Runs `task(connection)` as one transaction, and resolves with its result once committed. */
  write(task) {
    return this.#mutex.runExclusive(async () => {
      let result;
      await this.#connection.withTransactionAsync(async () => {
        result = await task(this.#connection);
      });
      return result;
    });
  }

  async #migrate() {
    const [{ user_version: storedVersion }] = await this.read((connection) =>
      connection.getAllAsync('PRAGMA user_version'),
    );
    if (storedVersion > MIGRATIONS.length) {
      throw new Error(`user_version ${storedVersion} is newer than ${MIGRATIONS.length}`);
    }
    for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
      await this.write((connection) =>
        connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
      );
    }
  }
}
