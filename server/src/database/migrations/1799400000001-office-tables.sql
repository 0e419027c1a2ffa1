-- The public schema is the office's interface (docs/office.md). The sifon schema is private.
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE SCHEMA sifon;

-- AT TIME ZONE also accepts abbreviations, which ignore daylight saving, and POSIX strings, which
-- invert the offset's sign. This table limits zones to IANA names.
CREATE TABLE sifon.time_zones (name text PRIMARY KEY);
CREATE UNIQUE INDEX ON sifon.time_zones (lower(name));
INSERT INTO sifon.time_zones
SELECT name FROM pg_timezone_names WHERE name ~ '^([[:upper:]].*/|UTC$|GMT$)';

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  subscribed boolean NOT NULL DEFAULT true,
  time_zone text NOT NULL DEFAULT 'Europe/Brussels' REFERENCES sifon.time_zones
);

-- UNIQUE (company_id, id) is the target of the foreign keys that keep references in one company.
CREATE TABLE crews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  UNIQUE (company_id, id)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  display_name text NOT NULL,
  email text NOT NULL,
  crew_id uuid,
  locale text CHECK (locale IN ('nl', 'fr')),
  active boolean NOT NULL DEFAULT true,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, crew_id) REFERENCES crews (company_id, id)
);
CREATE UNIQUE INDEX users_email_key ON users (lower(btrim(email)));

CREATE TABLE crew_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL, -- Set by a trigger.
  crew_id uuid NOT NULL,
  user_id uuid NOT NULL,
  date date NOT NULL,
  UNIQUE (user_id, date),
  FOREIGN KEY (company_id, crew_id) REFERENCES crews (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);

CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  phone text,
  street text NOT NULL,
  postal_code text NOT NULL,
  city text NOT NULL,
  UNIQUE (company_id, id)
);

-- Instants are timestamptz(3) throughout: JavaScript has no microseconds, and a segment that
-- touches another in milliseconds must not overlap it in the database.
CREATE TABLE work_orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  customer_id uuid NOT NULL,
  date date NOT NULL,
  sequence integer NOT NULL DEFAULT 0,
  slot_start time,
  slot_end time,
  assignee_user_id uuid,
  assignee_crew_id uuid,
  description text NOT NULL,
  site_notes text,
  status text NOT NULL DEFAULT 'ready'
    CHECK (status IN ('ready', 'in_progress', 'finished', 'invoiced')),
  finished_at timestamptz(3),
  finished_by uuid,
  finish_received_at timestamptz(3),
  closing_remark text,
  cancelled_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id),
  FOREIGN KEY (company_id, assignee_user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, assignee_crew_id) REFERENCES crews (company_id, id),
  FOREIGN KEY (company_id, finished_by) REFERENCES users (company_id, id)
);
CREATE INDEX ON work_orders (assignee_crew_id, date) WHERE assignee_crew_id IS NOT NULL;
CREATE INDEX ON work_orders (assignee_user_id, date) WHERE assignee_user_id IS NOT NULL;
CREATE INDEX ON work_orders (company_id, status, date);
CREATE INDEX ON work_orders (customer_id);

CREATE TABLE time_segments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  work_order_id uuid NOT NULL REFERENCES work_orders,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('travel', 'work', 'break')),
  start_at timestamptz(3) NOT NULL CHECK (isfinite(start_at)),
  end_at timestamptz(3),
  source text NOT NULL DEFAULT 'manual' CHECK (source IN ('timer', 'manual')),
  edited_at timestamptz(3),
  deleted boolean NOT NULL DEFAULT false,
  late boolean NOT NULL DEFAULT false,
  CONSTRAINT time_segments_end_after_start CHECK (end_at > start_at),
  CONSTRAINT time_segments_max_16_hours CHECK (end_at - start_at <= interval '16 hours'),
  -- Open segments are unbounded ranges, so this also allows only one of them per user.
  -- IS FALSE hides the index from queries with NOT deleted: the planner would choose it over
  -- (user_id, end_at) and read the user's whole history.
  CONSTRAINT time_segments_no_overlap
    EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (deleted IS FALSE)
);
CREATE INDEX ON time_segments (work_order_id);
CREATE INDEX ON time_segments (user_id, end_at);
CREATE INDEX time_segments_late_idx ON time_segments (user_id) WHERE late;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  work_order_id uuid NOT NULL UNIQUE REFERENCES work_orders,
  amount_cents integer NOT NULL CHECK (amount_cents BETWEEN 1 AND 10000000),
  currency text NOT NULL DEFAULT 'EUR' CHECK (currency = 'EUR'),
  method text NOT NULL CHECK (method IN ('cash', 'card', 'transfer', 'other')),
  note text,
  recorded_by uuid NOT NULL REFERENCES users,
  recorded_at timestamptz(3) NOT NULL DEFAULT now(),
  late boolean NOT NULL DEFAULT false
);
CREATE INDEX ON payments (recorded_by, recorded_at);
CREATE INDEX payments_late_idx ON payments (recorded_by) WHERE late;

-- work_order_id has no foreign key: the order may be deleted, or may never have existed.
CREATE TABLE refused_writes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  work_order_id uuid,
  entity text NOT NULL CHECK (entity IN ('time_segment', 'payment', 'finish')),
  record_id uuid,
  payload jsonb NOT NULL,
  reason text NOT NULL,
  received_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved_at timestamptz(3)
);
CREATE INDEX ON refused_writes (user_id, record_id) WHERE resolved_at IS NULL;
CREATE INDEX ON refused_writes (work_order_id) WHERE resolved_at IS NULL;
