-- Trigger functions that read other tables are SECURITY DEFINER, so that they do not depend on
-- the grants of the office role that fires them.

CREATE FUNCTION sifon.set_assignment_company() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.company_id := (SELECT company_id FROM users WHERE id = NEW.user_id);
  RETURN NEW;
END $$;

CREATE TRIGGER set_company BEFORE INSERT OR UPDATE ON crew_assignments
FOR EACH ROW EXECUTE FUNCTION sifon.set_assignment_company();

CREATE FUNCTION sifon.set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END $$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON work_orders
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION sifon.set_updated_at();

-- closing_remark is kept: the next finish appends to it.
CREATE FUNCTION sifon.clear_finish() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.finished_at := NULL;
  NEW.finished_by := NULL;
  NEW.finish_received_at := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER clear_finish_on_reopen BEFORE UPDATE OF status ON work_orders
FOR EACH ROW WHEN (OLD.status IN ('finished', 'invoiced') AND NEW.status IN ('ready', 'in_progress'))
EXECUTE FUNCTION sifon.clear_finish();

CREATE FUNCTION sifon.start_order() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE work_orders SET status = 'in_progress' WHERE id = NEW.work_order_id AND status = 'ready';
  RETURN NULL;
END $$;

-- A late segment leaves the status alone: the office's version of a changed order wins.
CREATE TRIGGER start_order AFTER INSERT OR UPDATE OF deleted ON time_segments
FOR EACH ROW WHEN (NOT NEW.deleted AND NOT NEW.late) EXECUTE FUNCTION sifon.start_order();

CREATE FUNCTION sifon.notify_office(event text, company_id uuid, work_order_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(
    'sifon_office',
    json_build_object('event', event, 'companyId', company_id, 'workOrderId', work_order_id)::text
  );
END $$;

CREATE FUNCTION sifon.notify_finished() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM sifon.notify_office('finished', NEW.company_id, NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_finished AFTER UPDATE OF status ON work_orders
FOR EACH ROW WHEN (NEW.status = 'finished' AND OLD.status <> 'finished')
EXECUTE FUNCTION sifon.notify_finished();

-- Trigger arguments: the event name, and the name of the column that holds the record's author.
CREATE FUNCTION sifon.notify_record() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  author_id uuid := to_jsonb(NEW) ->> TG_ARGV[1];
BEGIN
  PERFORM sifon.notify_office(TG_ARGV[0], company_id, NEW.work_order_id)
  FROM users WHERE id = author_id;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_payment AFTER INSERT OR UPDATE OF amount_cents, method, note ON payments
FOR EACH ROW EXECUTE FUNCTION sifon.notify_record('payment', 'recorded_by');

CREATE TRIGGER notify_late AFTER INSERT OR UPDATE OF late ON payments
FOR EACH ROW WHEN (NEW.late) EXECUTE FUNCTION sifon.notify_record('late', 'recorded_by');

CREATE TRIGGER notify_late AFTER INSERT OR UPDATE OF late ON time_segments
FOR EACH ROW WHEN (NEW.late) EXECUTE FUNCTION sifon.notify_record('late', 'user_id');

CREATE TRIGGER notify_refused AFTER INSERT ON refused_writes
FOR EACH ROW EXECUTE FUNCTION sifon.notify_record('refused', 'user_id');

-- "Send again" repeats a body, and the review queue must show its cash or hours only once.
CREATE FUNCTION sifon.resolve_repeated_refusals() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE refused_writes SET resolved_at = NEW.received_at
  WHERE resolved_at IS NULL AND user_id = NEW.user_id AND record_id = NEW.record_id
    AND entity = NEW.entity AND payload = NEW.payload;
  RETURN NEW;
END $$;

CREATE TRIGGER resolve_repeated_refusals BEFORE INSERT ON refused_writes
FOR EACH ROW EXECUTE FUNCTION sifon.resolve_repeated_refusals();

-- Once an order is finished, a refused finish without a remark holds nothing to review.
CREATE FUNCTION sifon.resolve_refused_finishes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE refused_writes SET resolved_at = coalesce(NEW.finish_received_at, now())
  WHERE resolved_at IS NULL AND work_order_id = NEW.id AND entity = 'finish'
    AND reason = 'timer_running' AND coalesce(payload ->> 'closingRemark', '') = '';
  RETURN NULL;
END $$;

CREATE TRIGGER resolve_refused_finishes AFTER UPDATE OF status ON work_orders
FOR EACH ROW WHEN (NEW.status = 'finished' AND OLD.status <> 'finished')
EXECUTE FUNCTION sifon.resolve_refused_finishes();
