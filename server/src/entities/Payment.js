import { EntitySchema } from 'typeorm';
import { allowNull, BOOLEAN, INSTANT, PRIMARY_UUID, TEXT, UUID } from './columnTypes.js';

export const Payment = new EntitySchema({
  name: 'Payment',
  tableName: 'payments',
  columns: {
    id: PRIMARY_UUID,
    workOrderId: UUID,
    amountCents: { type: 'integer' },
    currency: TEXT,
    method: TEXT,
    note: allowNull(TEXT),
    recordedBy: UUID,
    recordedAt: INSTANT,
    late: { ...BOOLEAN, select: false },
  },
});
