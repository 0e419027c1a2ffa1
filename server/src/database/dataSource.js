import { DataSource } from 'typeorm';
import * as entities from '../entities/index.js';
import { addDefaultUser } from './connectionUrl.js';
import { loadMigrations } from './migrationFiles.js';
import { SnakeCaseNamingStrategy } from './namingStrategy.js';

const CONNECT_TIMEOUT_MS = 5000;

/**
 * Opens a connection pool.
 * @param {string} databaseUrl
 * @param {import('pg').PoolConfig} [poolOptions]
 * @returns {Promise<DataSource>}
 */
export async function connectDatabase(databaseUrl, poolOptions) {
  const dataSource = new DataSource({
    type: 'postgres',
    url: addDefaultUser(databaseUrl),
    schema: 'public',
    applicationName: 'sifon',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    installExtensions: false,
    entities: Object.values(entities),
    namingStrategy: new SnakeCaseNamingStrategy(),
    migrations: loadMigrations(),
    migrationsTableName: 'sifon_migrations',
    extra: poolOptions,
  });
  try {
    return await dataSource.initialize();
  } catch (error) {
    // A refused connection to several addresses is an AggregateError with an empty message.
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`, {
      cause: error,
    });
  }
}
