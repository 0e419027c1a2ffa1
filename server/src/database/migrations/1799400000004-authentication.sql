CREATE EXTENSION IF NOT EXISTS pgcrypto;

-- Separate from users, so that no grant on the public schema exposes a hash.
CREATE TABLE sifon.credentials (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  password_hash text NOT NULL
);

CREATE TABLE sifon.sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sifon.sessions (user_id);

CREATE TABLE sifon.access_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sifon.sessions ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sifon.access_tokens (session_id);

-- rate-limiter-flexible dictates these columns and their order.
CREATE TABLE sifon.sign_in_attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE FUNCTION set_password(email text, password text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account_id uuid := (
    SELECT id FROM users WHERE lower(btrim(users.email)) = lower(btrim(set_password.email))
  );
BEGIN
  IF account_id IS NULL THEN
    RAISE no_data_found USING MESSAGE = format('no user has the email %L', email);
  END IF;
  -- bcrypt ignores everything after byte 72.
  IF password IS NULL OR char_length(password) < 8 OR octet_length(password) > 72 THEN
    RAISE invalid_parameter_value
      USING MESSAGE = 'password must have at least 8 characters and at most 72 bytes';
  END IF;

  INSERT INTO sifon.credentials (user_id, password_hash)
  VALUES (account_id, crypt(password, gen_salt('bf', 10)))
  ON CONFLICT (user_id) DO UPDATE SET password_hash = excluded.password_hash;
  DELETE FROM sifon.sessions WHERE user_id = account_id;
END $$;

-- An account is enabled while its user is active and its company is subscribed.
CREATE VIEW sifon.accounts AS
SELECT
  users.id AS user_id,
  users.company_id,
  users.display_name,
  companies.time_zone,
  users.active AND companies.subscribed AS enabled
FROM users
JOIN companies ON companies.id = users.company_id;

-- Resolves an access token, and the date in requested_zone or else in the company's zone.
-- Runs on every request; PL/pgSQL caches the plan, which costs more than the execution.
CREATE FUNCTION sifon.find_caller(access_token_hash bytea, instant timestamptz, requested_zone text)
RETURNS TABLE (
  "userId" uuid, "displayName" text, enabled boolean, "timeZone" text, today text, tomorrow text
)
LANGUAGE plpgsql STABLE AS $$
DECLARE
  known_zone text := (SELECT name FROM sifon.time_zones WHERE lower(name) = lower(requested_zone));
BEGIN
  RETURN QUERY
  SELECT
    account.user_id, account.display_name, account.enabled, zone,
    to_char(local_date, 'YYYY-MM-DD'), to_char(local_date + 1, 'YYYY-MM-DD')
  FROM sifon.access_tokens AS token
  JOIN sifon.sessions AS session ON session.id = token.session_id
  JOIN sifon.accounts AS account USING (user_id)
  CROSS JOIN LATERAL (SELECT coalesce(known_zone, account.time_zone) AS zone) AS zones
  CROSS JOIN LATERAL (SELECT (instant AT TIME ZONE zone)::date AS local_date) AS dates
  WHERE token.token_hash = access_token_hash AND token.expires_at > instant;
END $$;
