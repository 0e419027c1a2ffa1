import { EntitySchema } from 'typeorm';
import { allowNull, BOOLEAN, PRIMARY_UUID, TEXT, UUID } from './columnTypes.js';

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    id: PRIMARY_UUID,
    companyId: UUID,
    displayName: TEXT,
    email: TEXT,
    crewId: allowNull(UUID),
    locale: allowNull(TEXT),
    active: BOOLEAN,
  },
});
