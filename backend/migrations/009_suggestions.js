export function up(database) {
  return database.raw(`
    CREATE TABLE suggestion_sets (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      resume_id uuid UNIQUE REFERENCES resumes ON DELETE CASCADE,
      target_job_id uuid UNIQUE REFERENCES target_jobs ON DELETE CASCADE,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed')),
      error text,
      next_part_index integer NOT NULL DEFAULT 0,
      is_partial boolean NOT NULL DEFAULT false,
      items_encrypted bytea,
      updated_at timestamptz NOT NULL,
      CHECK (num_nonnulls(resume_id, target_job_id) = 1)
    );
    CREATE INDEX ON suggestion_sets (user_id);
  `);
}

export function down(database) {
  return database.raw("DROP TABLE suggestion_sets");
}
