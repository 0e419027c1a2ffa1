const STATE_QUERY = `
  SELECT
    (SELECT coalesce(json_object_agg(id, fields), '{}') FROM (
      SELECT id, work_order_id AS "workOrderId", user_id AS "userId", type,
        extract(epoch FROM start_at) * 1000 AS "startAt", extract(epoch FROM end_at) * 1000 AS "endAt"
      FROM time_segments WHERE user_id = ANY ($1) AND NOT deleted
    ) AS fields) AS time_segment,
    (SELECT coalesce(json_object_agg(id, fields), '{}') FROM (
      SELECT id, work_order_id AS "workOrderId", recorded_by AS "userId",
        amount_cents AS "amountCents", method, note
      FROM payments WHERE recorded_by = ANY ($1)
    ) AS fields) AS payment,
    (SELECT coalesce(json_object_agg(id, fields), '{}') FROM (
      SELECT id, status IN ('finished', 'invoiced') AS "isFinished", finished_by AS "finishedBy",
        closing_remark AS "closingRemark"
      FROM work_orders WHERE company_id = $2
    ) AS fields) AS finish,
    (SELECT coalesce(json_object_agg(id, fields), '{}') FROM (
      SELECT id, record_id AS "recordId", user_id AS "userId", payload, reason,
        resolved_at IS NOT NULL AS "isResolved"
      FROM refused_writes WHERE user_id = ANY ($1)
    ) AS fields) AS refusals`;

/**
 * Reads one company's data with plain SQL, bypassing the API.
 * @returns {Promise<{records: object, refusals: object}>} `records[entity][id]`, `refusals[id]`.
 */
export default async function readServerState(office, { company, worker, colleague }) {
  const [{ refusals, ...records }] = await office.query({
    name: 'read_server_state',
    text: STATE_QUERY,
    values: [[worker.id, colleague.id], company.id],
  });
  return { records, refusals };
}
