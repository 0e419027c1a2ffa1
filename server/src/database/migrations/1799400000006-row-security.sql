-- Roles belong to the cluster: another database may have created this one, or be creating it now.
DO $$
BEGIN
  IF to_regrole('sifon_crew') IS NULL THEN
    CREATE ROLE sifon_crew NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;

-- An owner that is no superuser needs membership to switch to the role.
DO $$
BEGIN
  SET LOCAL ROLE sifon_crew;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT sifon_crew TO CURRENT_USER;
END $$;

-- The account named by the setting sifon.user_id; null if that is unset or the account is disabled.
CREATE FUNCTION sifon.get_current_account() RETURNS sifon.accounts
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  current_user_id uuid := nullif(current_setting('sifon.user_id', true), '');
BEGIN
  RETURN (SELECT account FROM sifon.accounts AS account WHERE user_id = current_user_id AND enabled);
END $$;

-- The API sets sifon.today. A direct query gets the database's date in the company's zone.
CREATE FUNCTION sifon.get_current_order_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account sifon.accounts := sifon.get_current_account();
  today date := coalesce(
    nullif(current_setting('sifon.today', true), '')::date,
    (now() AT TIME ZONE account.time_zone)::date
  );
BEGIN
  RETURN sifon.list_visible_order_ids(account.user_id, today);
END $$;

-- Only sifon_crew is restricted. Any other role, such as the office's, is limited by its grants.
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY '{crews,users,customers,work_orders,time_segments,payments}'::text[]
  LOOP
    EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
    EXECUTE format('CREATE POLICY all_rows ON %I USING (true)', table_name);
  END LOOP;
END $$;

-- Each call is wrapped in an uncorrelated subquery, so it runs once per statement, not per row.
CREATE POLICY crew_rows ON crews AS RESTRICTIVE TO sifon_crew
USING (company_id = (SELECT (sifon.get_current_account()).company_id));

CREATE POLICY crew_rows ON users AS RESTRICTIVE TO sifon_crew
USING (company_id = (SELECT (sifon.get_current_account()).company_id));

CREATE POLICY crew_rows ON work_orders AS RESTRICTIVE TO sifon_crew
USING (id = ANY ((SELECT sifon.get_current_order_ids())::uuid[]));

CREATE POLICY crew_rows ON customers AS RESTRICTIVE TO sifon_crew
USING (id = ANY (ARRAY(SELECT customer_id FROM work_orders)));

CREATE POLICY crew_rows ON payments AS RESTRICTIVE TO sifon_crew
USING (work_order_id = ANY ((SELECT sifon.get_current_order_ids())::uuid[]));

CREATE POLICY crew_rows ON time_segments AS RESTRICTIVE TO sifon_crew
USING (
  user_id = (SELECT (sifon.get_current_account()).user_id)
  OR work_order_id = ANY ((SELECT sifon.get_current_order_ids())::uuid[])
);
