CREATE FUNCTION sifon.get_crew_id(member_id uuid, work_date date) RETURNS uuid
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce(
    (SELECT crew_id FROM crew_assignments WHERE user_id = member_id AND date = work_date),
    (SELECT crew_id FROM users WHERE id = member_id)
  );
END $$;

-- The uncancelled orders of a user, or of that user's crew, on one date. The planner inlines it.
CREATE FUNCTION sifon.list_assigned_orders(member_id uuid, work_date date) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE AS $$
  SELECT id FROM work_orders
  WHERE date = work_date
    AND cancelled_at IS NULL
    AND (
      assignee_user_id = member_id
      OR assignee_crew_id = (SELECT sifon.get_crew_id(member_id, work_date))
    )
$$;

-- COST makes the planner apply cheaper conditions first.
CREATE FUNCTION sifon.is_assigned(work_order work_orders, member_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE COST 1000 AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM sifon.list_assigned_orders(member_id, work_order.date) WHERE id = work_order.id
  );
END $$;

CREATE FUNCTION sifon.list_visible_order_ids(member_id uuid, today date) RETURNS uuid[]
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT id FROM sifon.list_assigned_orders(member_id, today)
    UNION ALL
    SELECT id FROM sifon.list_assigned_orders(member_id, today + 1)
    UNION ALL
    -- Still open: an order must not disappear at midnight while its timer runs.
    SELECT id FROM work_orders AS work_order
    WHERE company_id = (SELECT company_id FROM users WHERE id = member_id)
      AND status = 'in_progress'
      AND date BETWEEN today - 7 AND today - 1
      AND sifon.is_assigned(work_order, member_id)
      AND member_id IN (
        SELECT user_id FROM time_segments WHERE work_order_id = work_order.id AND NOT deleted
      )
  );
END $$;

-- Whether an open segment of member_id blocks finishing the order. The timer of a disabled or
-- reassigned user does not, because nobody on site can stop it.
CREATE FUNCTION sifon.can_block_finish(order_id uuid, member_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM users WHERE id = member_id AND active)
    AND EXISTS (
      SELECT FROM work_orders AS work_order
      WHERE id = order_id AND sifon.is_assigned(work_order, member_id)
    );
END $$;
