-- The first response to each Idempotency-Key. The key is hashed to bound the index entry's size.
CREATE TABLE sifon.stored_responses (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  key_hash bytea,
  status smallint NOT NULL,
  body json NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key_hash)
);
CREATE INDEX ON sifon.stored_responses (expires_at);

-- Both functions lock first and read afterwards. A single SQL statement cannot do that: it would
-- read from the snapshot that it took before it waited for the lock.

-- Serializes the writes of one user. Returns the response stored for the key, if any, and whether
-- the user has unresolved refused writes.
CREATE FUNCTION sifon.lock_user_writes(
  author_id uuid, idempotency_key_hash bytea, OUT "storedResponse" json, OUT "hasRefusals" boolean
) LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('sifon.user:' || author_id, 0));
  "storedResponse" := (
    SELECT json_build_object('status', status, 'body', body) FROM sifon.stored_responses
    WHERE user_id = author_id AND key_hash = idempotency_key_hash
  );
  "hasRefusals" := EXISTS (
    SELECT FROM refused_writes WHERE user_id = author_id AND resolved_at IS NULL
  );
END $$;

-- Serializes the writes to one order. Returns no row unless author_id may write to the order.
CREATE FUNCTION sifon.lock_work_order(order_id uuid, author_id uuid, today date)
RETURNS TABLE (status text, "finishedBy" uuid, "isChangedByOffice" boolean)
LANGUAGE plpgsql AS $$
DECLARE
  work_order work_orders;
BEGIN
  SELECT * INTO work_order FROM work_orders
  WHERE id = order_id AND company_id = (SELECT company_id FROM users WHERE id = author_id)
  FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RETURN;
  END IF;

  RETURN QUERY
  SELECT
    work_order.status,
    work_order.finished_by,
    work_order.date > today + 1 OR NOT sifon.is_assigned(work_order, author_id)
  WHERE EXISTS (SELECT FROM sifon.order_deliveries WHERE user_id = author_id AND work_order_id = order_id)
    OR EXISTS (SELECT FROM time_segments WHERE user_id = author_id AND work_order_id = order_id)
    OR order_id = ANY ((SELECT sifon.list_visible_order_ids(author_id, today))::uuid[]);
END $$;
