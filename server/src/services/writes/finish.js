import { getFinishBlockers, isFinished, mergeRemarks } from '@sifon/rules';
import { ApiError, throwIfViolated } from '../../ApiError.js';
import { formatInstant } from '../../clock.js';
import { TimeSegment, WorkOrder } from '../../entities/index.js';
import { parseUuid } from '../../validation/fields.js';
import { parseFinishWrite } from '../../validation/requests.js';
import { checkOrderAccess } from './orderAccess.js';

const serializeFinish = (order) => ({
  id: order.id,
  status: order.status,
  finishedAt: formatInstant(order.finishedAt),
  finishedBy: order.finishedBy,
  finishReceivedAt: formatInstant(order.finishReceivedAt),
  closingRemark: order.closingRemark,
});

async function assertCanFinish({ manager, caller }, order) {
  const timeSegments = await manager.find(TimeSegment, {
    select: { id: true, type: true, endAt: true, blocksFinish: true },
    where: { workOrderId: order.id, deleted: false },
  });
  const [firstBlocker] = getFinishBlockers({ ...order, timeSegments }, caller.today);
  throwIfViolated(firstBlocker);
}

async function finishOrder(context) {
  const { manager, caller, now } = context;
  const { id, closingRemark, changedAt } = parseFinishWrite(context);
  const { lateReason } = checkOrderAccess(context);
  if (lateReason === 'order_changed') {
    throw new ApiError('order_changed');
  }

  const order = await manager.findOneBy(WorkOrder, { id });
  const changes = { closingRemark: mergeRemarks(order.closingRemark, closingRemark) };
  if (!isFinished(order)) {
    await assertCanFinish(context, order);
    Object.assign(changes, {
      status: 'finished',
      finishedAt: changedAt,
      finishedBy: caller.userId,
      finishReceivedAt: now,
    });
  }
  await manager.update(WorkOrder, { id }, changes);
  return { record: serializeFinish({ ...order, ...changes }) };
}

/**
 * Finishes an order. A second finish only appends its remark.
 * @type {import('../WriteService.js').WriteOperation}
 */
export const FINISH_ORDER = {
  entity: 'finish',
  applyWrite: finishOrder,
  findWorkOrderId: ({ id }) => parseUuid(id),
};
