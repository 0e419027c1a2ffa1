import { EntitySchema } from 'typeorm';
import { allowNull, INSTANT, PRIMARY_UUID, TEXT, UUID } from './columnTypes.js';

/** Maps the columns that a finish reads or writes. The other columns belong to the office. */
export const WorkOrder = new EntitySchema({
  name: 'WorkOrder',
  tableName: 'work_orders',
  columns: {
    id: PRIMARY_UUID,
    date: { type: 'date' },
    status: TEXT,
    finishedAt: allowNull(INSTANT),
    finishedBy: allowNull(UUID),
    finishReceivedAt: allowNull(INSTANT),
    closingRemark: allowNull(TEXT),
  },
});
