import { EntitySchema } from 'typeorm';
import { HASH, INSTANT, PRIMARY_UUID, UUID } from './columnTypes.js';

/** One sign-in on one phone. Deleting it also deletes its access tokens. */
export const Session = new EntitySchema({
  name: 'Session',
  schema: 'sifon',
  tableName: 'sessions',
  columns: {
    id: PRIMARY_UUID,
    userId: UUID,
    refreshTokenHash: HASH,
    expiresAt: INSTANT,
  },
});
