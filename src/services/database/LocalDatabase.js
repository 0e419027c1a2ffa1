import { Mutex } from 'async-mutex';
import MIGRATIONS from './migrations.js';

/** One SQLite connection behind one queue: overlapping transactions would corrupt each other. */
export default class LocalDatabase {
  #connection;
  #mutex = new Mutex();

  constructor(connection) {
    this.#connection = connection;
  }

  /**
   * Opens the database and brings its schema up to date.
   * @param {() => Promise<object>} openConnection Resolves with an expo-sqlite database.
   */
  static async open(openConnection) {
    const database = new LocalDatabase(await openConnection());
    await database.#migrate();
    return database;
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
