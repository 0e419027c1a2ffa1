import { EntitySchema } from 'typeorm';
import { BOOLEAN, PRIMARY_UUID } from './columnTypes.js';

/** Read-only view: `enabled` means that the user is active and the company is subscribed. */
export const Account = new EntitySchema({
  name: 'Account',
  schema: 'sifon',
  tableName: 'accounts',
  columns: {
    userId: PRIMARY_UUID,
    enabled: BOOLEAN,
  },
});
