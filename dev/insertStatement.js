import pg from 'pg';
import { convertToSnakeCase } from '../server/src/database/namingStrategy.js';

/** Builds a parameterized INSERT from camelCase `fields`, skipping the undefined ones. */
export function buildInsert(tableName, fields, trailingClause) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  const columns = entries.map(([name]) => pg.escapeIdentifier(convertToSnakeCase(name)));
  const placeholders = entries.map((entry, index) => `$${index + 1}`);
  return {
    text: `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders}) ${trailingClause}`,
    values: entries.map(([, value]) => value),
  };
}
