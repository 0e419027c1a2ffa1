import { EntitySchema } from 'typeorm';
import { allowNull, BOOLEAN, INSTANT, PRIMARY_UUID, TEXT, UUID } from './columnTypes.js';

export const TimeSegment = new EntitySchema({
  name: 'TimeSegment',
  tableName: 'time_segments',
  columns: {
    id: PRIMARY_UUID,
    workOrderId: UUID,
    userId: UUID,
    type: TEXT,
    startAt: INSTANT,
    endAt: allowNull(INSTANT),
    source: TEXT,
    editedAt: allowNull(INSTANT),
    deleted: BOOLEAN,
    late: { ...BOOLEAN, select: false },
    blocksFinish: {
      ...BOOLEAN,
      virtualProperty: true,
      select: false,
      query: (alias) =>
        `SELECT ${alias}.end_at IS NULL AND sifon.can_block_finish(${alias}.work_order_id, ${alias}.user_id)`,
    },
  },
});
