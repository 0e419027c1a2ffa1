-- Each segment is rounded down before it is summed, as on the phone. An open segment counts as 0.
CREATE VIEW worker_hours AS
SELECT
  work_order_id,
  user_id,
  coalesce(sum(minutes) FILTER (WHERE type = 'travel'), 0)::integer AS travel_minutes,
  coalesce(sum(minutes) FILTER (WHERE type = 'work'), 0)::integer AS work_minutes,
  coalesce(sum(minutes) FILTER (WHERE type = 'break'), 0)::integer AS break_minutes
FROM (
  SELECT work_order_id, user_id, type, floor(extract(epoch FROM end_at - start_at) / 60) AS minutes
  FROM time_segments
  WHERE NOT deleted
) AS durations
GROUP BY work_order_id, user_id;

-- Each branch joins users itself, so that a filter on company_id reads only that company's items.
CREATE VIEW review_queue AS
SELECT
  company_id, 'refused' AS kind, item.id, work_order_id, user_id, entity, record_id, reason,
  payload, received_at AS occurred_at
FROM refused_writes AS item JOIN users ON users.id = user_id
WHERE resolved_at IS NULL
UNION ALL
SELECT
  company_id, 'late', item.id, work_order_id, user_id, 'time_segment', item.id, 'late',
  jsonb_build_object('type', type, 'startAt', start_at, 'endAt', end_at, 'deleted', deleted),
  coalesce(edited_at, end_at, start_at)
FROM time_segments AS item JOIN users ON users.id = user_id
WHERE late
UNION ALL
SELECT
  company_id, 'late', item.id, work_order_id, recorded_by, 'payment', item.id, 'late',
  jsonb_build_object('amountCents', amount_cents, 'method', method, 'note', note),
  recorded_at
FROM payments AS item JOIN users ON users.id = recorded_by
WHERE late;

CREATE VIEW finished_orders AS
SELECT
  work_order.id AS work_order_id,
  work_order.company_id,
  work_order.status,
  work_order.date,
  work_order.description,
  work_order.customer_id,
  customer.name AS customer_name,
  customer.street,
  customer.postal_code,
  customer.city,
  work_order.finished_at,
  work_order.finished_by,
  work_order.closing_remark,
  totals.travel_minutes,
  totals.work_minutes,
  totals.break_minutes,
  payment.amount_cents,
  payment.method,
  EXISTS (
    SELECT FROM time_segments
    WHERE work_order_id = work_order.id AND end_at IS NULL AND NOT deleted
    UNION ALL
    -- A refused write can name any order, so another company's must not flag this one.
    SELECT FROM review_queue
    WHERE work_order_id = work_order.id AND company_id = work_order.company_id
  ) AS needs_review
FROM work_orders AS work_order
JOIN customers AS customer ON customer.id = work_order.customer_id
LEFT JOIN payments AS payment ON payment.work_order_id = work_order.id
CROSS JOIN LATERAL (
  SELECT
    coalesce(sum(travel_minutes), 0)::integer AS travel_minutes,
    coalesce(sum(work_minutes), 0)::integer AS work_minutes,
    coalesce(sum(break_minutes), 0)::integer AS break_minutes
  FROM worker_hours
  WHERE work_order_id = work_order.id
) AS totals
WHERE work_order.status IN ('finished', 'invoiced');
