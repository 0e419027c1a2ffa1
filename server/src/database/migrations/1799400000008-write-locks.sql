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

CREATE FUNCTION sifon.can_write_to_order(order_id uuid, author_id uuid, today date) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM sifon.order_deliveries WHERE user_id = author_id AND work_order_id = order_id)
    OR EXISTS (SELECT FROM time_segments WHERE user_id = author_id AND work_order_id = order_id)
    OR order_id = ANY ((SELECT sifon.list_visible_order_ids(author_id, today))::uuid[]);
END $$;

-- Locks the author and then the order until the transaction ends, and reads what decides a write.
-- A single SQL statement would read from the snapshot that it took before it waited for a lock.
-- "workOrder" is null unless the author may write to the order.
CREATE FUNCTION sifon.begin_write(
  author_id uuid, idempotency_key_hash bytea, order_id uuid, today date,
  OUT "storedResponse" json, OUT "hasRefusals" boolean, OUT "workOrder" json
) LANGUAGE plpgsql AS $$
DECLARE
  work_order work_orders;
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('sifon.user:' || author_id, 0));
  SELECT json_build_object('status', status, 'body', body) INTO "storedResponse"
  FROM sifon.stored_responses WHERE user_id = author_id AND key_hash = idempotency_key_hash;
  IF FOUND THEN
    RETURN;
  END IF;

  "hasRefusals" := EXISTS (
    SELECT FROM refused_writes WHERE user_id = author_id AND resolved_at IS NULL
  );

  SELECT * INTO work_order FROM work_orders
  WHERE id = order_id AND company_id = (SELECT company_id FROM users WHERE id = author_id)
  FOR NO KEY UPDATE;
  IF FOUND AND sifon.can_write_to_order(order_id, author_id, today) THEN
    "workOrder" := json_build_object(
      'status', work_order.status,
      'finishedBy', work_order.finished_by,
      'isChangedByOffice', work_order.date > today + 1 OR NOT sifon.is_assigned(work_order, author_id)
    );
  END IF;
END $$;
