import { EntitySchema } from 'typeorm';
import { PRIMARY_UUID, TEXT } from './columnTypes.js';

/** Written only by the database function `set_password`. */
export const Credential = new EntitySchema({
  name: 'Credential',
  schema: 'sifon',
  tableName: 'credentials',
  columns: {
    userId: PRIMARY_UUID,
    passwordHash: TEXT,
  },
  relations: {
    user: { type: 'one-to-one', target: 'User', joinColumn: { name: 'user_id' } },
  },
});
