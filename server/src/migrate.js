import { readConfig } from './config.js';
import { migrateDatabase } from './database/migrator.js';

try {
  const appliedNames = await migrateDatabase(readConfig(process.env).databaseUrl);
  console.log(`Applied ${appliedNames.length} migration(s); the schema is current.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
