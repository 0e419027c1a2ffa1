import {
  applySegmentWrite,
  isOpen,
  isStopWrite,
  SERVER_CLOCK_TOLERANCE_MS,
  validateSegment,
} from '@sifon/rules';
import { IsNull, LessThan, MoreThan } from 'typeorm';
import { ApiError, throwIfViolated } from '../../ApiError.js';
import { formatInstant } from '../../clock.js';
import { TimeSegment } from '../../entities/index.js';
import { parseUuid } from '../../validation/fields.js';
import { parseRecordId, parseSegmentWrite } from '../../validation/requests.js';
import { checkOrderAccess } from './orderAccess.js';
import {
  assertIsAuthor,
  assertSameOrder,
  getBodyWorkOrderId,
  hasEqualFields,
  ROW_LOCK,
  saveRecord,
} from './records.js';

const EDITABLE_FIELDS = ['type', 'startAt', 'endAt', 'source'];

const serializeSegment = (segment, userId) => ({
  id: segment.id,
  workOrderId: segment.workOrderId,
  userId,
  type: segment.type,
  startAt: formatInstant(segment.startAt),
  endAt: formatInstant(segment.endAt),
  source: segment.source,
  editedAt: formatInstant(segment.editedAt),
});

/** Loads, in one query, the segment with `write.id` and those of `userId` in the write's range. */
function findAffectedSegments(repository, userId, write) {
  const startsInTime = isOpen(write) ? {} : { startAt: LessThan(new Date(write.endAt)) };
  const candidate = { userId, deleted: false, ...startsInTime };
  return repository.find({
    where: [
      { id: write.id },
      { ...candidate, endAt: IsNull() },
      { ...candidate, endAt: MoreThan(new Date(write.startAt)) },
    ],
    lock: ROW_LOCK,
  });
}

async function putSegment(context) {
  const { manager, caller, now } = context;
  const repository = manager.getRepository(TimeSegment);
  const write = parseSegmentWrite(context);
  const { isClosed, lateReason } = checkOrderAccess(context);

  const affectedSegments = await findAffectedSegments(repository, caller.userId, write);
  const stored = affectedSegments.find(({ id }) => id === write.id);
  if (stored) {
    assertIsAuthor(caller, stored.userId);
    assertSameOrder(stored, write);
  }
  // The stop comes from a phone that missed the deletion, so the office decides on these hours.
  if (stored?.deleted && write.stop) {
    throw new ApiError('timer_discarded');
  }
  const current = stored?.deleted ? undefined : stored;
  const segment = applySegmentWrite(current, write);
  const result = { record: serializeSegment(segment, caller.userId), lateReason };
  if (current && hasEqualFields(current, segment, EDITABLE_FIELDS)) {
    return result;
  }

  if (isClosed && !isStopWrite(current, write)) {
    throw new ApiError('order_finished');
  }
  throwIfViolated(validateSegment(segment, affectedSegments, now + SERVER_CLOCK_TOLERANCE_MS));
  const row = { ...segment, userId: caller.userId, deleted: false };
  await saveRecord(repository, row, { isNew: !stored, lateReason });
  return result;
}

async function deleteSegment(context) {
  const repository = context.manager.getRepository(TimeSegment);
  const id = parseRecordId(context.id);
  // Read again under the locks: the segment may have been stopped or deleted meanwhile.
  const stored = context.workOrderId && (await repository.findOneBy({ id, deleted: false }));
  if (!stored) {
    return { record: { id } };
  }
  assertIsAuthor(context.caller, stored.userId);
  const { isClosed, lateReason } = checkOrderAccess(context);
  if (isClosed && !isOpen(stored)) {
    throw new ApiError('order_finished');
  }
  await saveRecord(repository, { id, deleted: true }, { isNew: false, lateReason });
  return { record: { id }, lateReason };
}

async function findSegmentWorkOrderId(context) {
  const id = parseUuid(context.id);
  const stored = id && (await context.manager.findOneBy(TimeSegment, { id }));
  return stored?.workOrderId ?? null;
}

/**
 * Creates, stops, edits, reopens or restores a segment.
 * @type {import('../WriteService.js').WriteOperation}
 */
export const PUT_SEGMENT = {
  entity: 'time_segment',
  applyWrite: putSegment,
  findWorkOrderId: getBodyWorkOrderId,
};

/**
 * Marks a segment as deleted.
 * @type {import('../WriteService.js').WriteOperation}
 */
export const DELETE_SEGMENT = {
  entity: 'time_segment',
  applyWrite: deleteSegment,
  findWorkOrderId: findSegmentWorkOrderId,
  refusalPayload: { deleted: true },
};
