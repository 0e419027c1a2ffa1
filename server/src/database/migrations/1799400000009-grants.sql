REVOKE EXECUTE ON FUNCTION set_password FROM PUBLIC;
REVOKE EXECUTE ON ALL FUNCTIONS IN SCHEMA sifon FROM PUBLIC;

GRANT SELECT ON work_orders, customers, time_segments, payments TO sifon_crew;
GRANT SELECT (id, company_id, name) ON crews TO sifon_crew;
GRANT SELECT (id, company_id, display_name) ON users TO sifon_crew;

-- The functions of the policies and of the schedule.
GRANT USAGE ON SCHEMA sifon TO sifon_crew;
GRANT EXECUTE ON FUNCTION
  sifon.get_current_account, sifon.get_current_order_ids, sifon.can_block_finish,
  sifon.format_instant, sifon.build_schedule
TO sifon_crew;
