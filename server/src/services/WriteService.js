import { HOUR_MS } from '@sifon/rules';
import { IsNull } from 'typeorm';
import { ApiError } from '../ApiError.js';
import { RefusedWrite, StoredResponse } from '../entities/index.js';
import { parseUuid } from '../validation/fields.js';
import { computeSha256 } from './tokens.js';

const RESPONSE_RETENTION_MS = 180 * 24 * HOUR_MS;

// The office's SQL takes none of the API's locks, so it can commit between a check and its write.
// The next attempt sees that row. SQLSTATE: unique violation, exclusion violation, deadlock.
const RACE_ERROR_CODES = ['23505', '23P01', '40P01'];
const MAX_ATTEMPTS = 3;

/**
 * @typedef {object} WriteContext
 * @property {import('typeorm').EntityManager} manager Bound to the write's transaction.
 * @property {import('./AuthService.js').Caller} caller
 * @property {number} now
 * @property {string} id The path parameter, not validated.
 * @property {object} body Not validated.
 * @property {string | null} workOrderId The result of `findWorkOrderId`.
 * @property {object | null} workOrder The locked order's state; see `sifon.begin_write`.
 *
 * @typedef {object} WriteOperation
 * @property {string} entity The value for `refused_writes.entity`.
 * @property {(context: WriteContext) => Promise<{record: object, lateReason?: string}>} applyWrite
 *   Refuses by throwing an ApiError, which it must do before it changes a row.
 * @property {(context: WriteContext) => ?string | Promise<?string>} findWorkOrderId The order to
 *   lock. Called first, before any lock or validation.
 * @property {object} [refusalPayload] Replaces the body in `refused_writes.payload`.
 */

async function applyOrRefuse(operation, context, { hasRefusals }) {
  const { manager, caller, now, id, workOrderId } = context;
  const recordKey = { userId: caller.userId, entity: operation.entity, recordId: parseUuid(id) };
  try {
    const { record, lateReason } = await operation.applyWrite(context);
    if (hasRefusals) {
      const unresolved = { ...recordKey, resolvedAt: IsNull() };
      await manager.update(RefusedWrite, unresolved, { resolvedAt: now });
    }
    return lateReason
      ? new ApiError(lateReason, { stored: true, record })
      : { status: 200, body: record };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await manager.insert(RefusedWrite, {
      ...recordKey,
      workOrderId,
      payload: operation.refusalPayload ?? context.body,
      reason: error.reason,
      receivedAt: now,
    });
    return error;
  }
}

async function applyOnce(operation, context, idempotencyKey) {
  const { manager, caller, now } = context;
  const keyHash = idempotencyKey ? computeSha256(idempotencyKey) : null;
  const workOrderId = await operation.findWorkOrderId(context);
  const [{ storedResponse, hasRefusals, workOrder }] = await manager.query(
    'SELECT * FROM sifon.begin_write($1, $2, $3, $4)',
    [caller.userId, keyHash, workOrderId, caller.today],
  );
  if (storedResponse) {
    return storedResponse;
  }
  const { status, body } = await applyOrRefuse(
    operation,
    { ...context, workOrderId, workOrder },
    { hasRefusals },
  );
  if (keyHash) {
    const expiresAt = now + RESPONSE_RETENTION_MS;
    await manager.insert(StoredResponse, {
      userId: caller.userId,
      keyHash,
      status,
      body,
      expiresAt,
    });
  }
  return { status, body };
}

/** Delivers each write exactly once: as a record, or as a refused write with its reason. */
export class WriteService {
  constructor({ dataSource, clock }) {
    this.dataSource = dataSource;
    this.clock = clock;
  }

  /**
   * Commits the write or its refusal, together with the response for `idempotencyKey`.
   * @param {WriteOperation} operation
   * @returns {Promise<{status: number, body: object}>}
   */
  async executeWrite(operation, { caller, idempotencyKey, id, body }) {
    const now = this.clock.now();
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await this.dataSource.transaction((manager) =>
          applyOnce(operation, { manager, caller, now, id, body }, idempotencyKey),
        );
      } catch (error) {
        if (attempt === MAX_ATTEMPTS || !RACE_ERROR_CODES.includes(error.code)) {
          throw error;
        }
      }
    }
  }
}
