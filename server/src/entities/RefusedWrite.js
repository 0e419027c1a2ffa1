import { EntitySchema } from 'typeorm';
import { allowNull, INSTANT, PRIMARY_UUID, TEXT, UUID } from './columnTypes.js';

export const RefusedWrite = new EntitySchema({
  name: 'RefusedWrite',
  tableName: 'refused_writes',
  columns: {
    id: { ...PRIMARY_UUID, generated: 'uuid' },
    userId: UUID,
    workOrderId: allowNull(UUID),
    entity: TEXT,
    recordId: allowNull(UUID),
    payload: { type: 'jsonb' },
    reason: TEXT,
    receivedAt: INSTANT,
    resolvedAt: allowNull(INSTANT),
  },
});
