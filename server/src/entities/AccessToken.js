import { EntitySchema } from 'typeorm';
import { HASH, INSTANT, UUID } from './columnTypes.js';

export const AccessToken = new EntitySchema({
  name: 'AccessToken',
  schema: 'sifon',
  tableName: 'access_tokens',
  columns: {
    tokenHash: { ...HASH, primary: true },
    sessionId: UUID,
    expiresAt: INSTANT,
  },
});
