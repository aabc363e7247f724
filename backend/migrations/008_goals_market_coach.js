export function up(database) {
  return database.raw(`
    CREATE TABLE goals (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      title text NOT NULL,
      target_role text NOT NULL,
      target_date date NOT NULL,
      notes text NOT NULL,
      status text NOT NULL CHECK (status IN ('active', 'achieved', 'dropped')),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON goals (user_id, target_date);

    CREATE TABLE trajectories (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      goal_id uuid NOT NULL REFERENCES goals ON DELETE CASCADE,
      steps json NOT NULL,
      total_years double precision NOT NULL,
      median_years double precision,
      median_source text,
      likelihood text NOT NULL CHECK (likelihood IN ('low', 'medium', 'high')),
      reason_encrypted bytea NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON trajectories (user_id);
    CREATE INDEX ON trajectories (goal_id);

    CREATE TABLE market_figures (
      kind text NOT NULL CHECK (kind IN ('pay', 'demand', 'promotion')),
      is_curated boolean NOT NULL,
      key text NOT NULL,
      region text,
      role_ids text[],
      figure json NOT NULL,
      PRIMARY KEY (kind, is_curated, key)
    );
    CREATE INDEX ON market_figures (region);

    CREATE TABLE coach_messages (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      position bigint GENERATED ALWAYS AS IDENTITY,
      request_id uuid NOT NULL,
      role text NOT NULL CHECK (role IN ('user', 'assistant')),
      text_encrypted bytea NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (user_id, request_id, role)
    );
    CREATE INDEX ON coach_messages (user_id, position);

    CREATE TABLE resume_rewrites (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      resume_id uuid NOT NULL REFERENCES resumes ON DELETE CASCADE,
      analysis_id uuid NOT NULL UNIQUE REFERENCES analyses ON DELETE CASCADE,
      suggestions_encrypted bytea NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON resume_rewrites (user_id);
    CREATE INDEX ON resume_rewrites (resume_id);
  `);
}

export function down(database) {
  return database.raw(
    "DROP TABLE resume_rewrites, coach_messages, market_figures, trajectories, goals",
  );
}
