import { EntitySchema } from 'typeorm';
import { HASH, INSTANT, PRIMARY_UUID } from './columnTypes.js';

/** The first response to an `Idempotency-Key`. */
export const StoredResponse = new EntitySchema({
  name: 'StoredResponse',
  schema: 'sifon',
  tableName: 'stored_responses',
  columns: {
    userId: PRIMARY_UUID,
    keyHash: { ...HASH, primary: true },
    status: { type: 'smallint' },
    body: { type: 'json' },
    expiresAt: INSTANT,
  },
});
