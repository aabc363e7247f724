export function up(database) {
  return database.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      display_name text,
      plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'trial', 'premium')),
      plan_expires_at timestamptz,
      region text NOT NULL DEFAULT 'US',
      tour_done boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE sign_in_codes (
      address text PRIMARY KEY,
      code_hash text,
      expires_at timestamptz,
      window_ends_at timestamptz NOT NULL,
      send_count integer NOT NULL DEFAULT 0,
      attempt_count integer NOT NULL DEFAULT 0
    );

    CREATE TABLE usage_counters (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      month text NOT NULL,
      coach_messages integer NOT NULL DEFAULT 0,
      resume_uploads integer NOT NULL DEFAULT 0,
      PRIMARY KEY (user_id, month)
    );

    CREATE TABLE progress_events (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      type text NOT NULL,
      key text NOT NULL,
      xp integer NOT NULL,
      value integer,
      local_date date,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, type, key)
    );
  `);
}

export function down(database) {
  return database.raw("DROP TABLE progress_events, usage_counters, sign_in_codes, sessions, users");
}
