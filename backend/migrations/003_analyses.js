export function up(database) {
  return database.raw(`
    CREATE TABLE target_jobs (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      title text NOT NULL,
      employer text,
      role_id text,
      source_url text,
      raw_text text NOT NULL,
      fingerprint text NOT NULL,
      requirements json NOT NULL,
      credentials json NOT NULL,
      qualities json NOT NULL,
      is_thin boolean NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON target_jobs (user_id);

    CREATE TABLE analyses (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      target_job_id uuid NOT NULL UNIQUE REFERENCES target_jobs ON DELETE CASCADE,
      resume_id uuid REFERENCES resumes ON DELETE SET NULL,
      confirmed_credential_ids text[] NOT NULL DEFAULT '{}',
      last_levels json NOT NULL,
      history json NOT NULL,
      comparison json,
      activated_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON analyses (user_id, activated_at);
    CREATE INDEX ON analyses (resume_id);
  `);
}

export function down(database) {
  return database.raw("DROP TABLE analyses, target_jobs");
}
