import { readdirSync, readFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);
const FILE_NAME_PATTERN = /^(?<timestamp>\d{13})-(?<subject>.+)\.sql$/;

function createMigration(fileName) {
  return class SqlMigration {
    // TypeORM orders migrations by the timestamp at the end of their name.
    name = fileName.replace(FILE_NAME_PATTERN, '$<subject>-$<timestamp>');

    async up(queryRunner) {
      await queryRunner.query(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8'));
    }
  };
}

/** Returns a forward-only TypeORM migration class for each `<timestamp>-<subject>.sql` file. */
export function loadMigrations() {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .map(createMigration);
}
