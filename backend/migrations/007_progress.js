export function up(database) {
  return database.raw(`
    CREATE TABLE certifications (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text NOT NULL,
      issuer text NOT NULL,
      issued_on date NOT NULL,
      expires_on date,
      verify_url text,
      taxonomy_id text,
      region text,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON certifications (user_id);

    CREATE TABLE assessments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      skill_id text NOT NULL REFERENCES skills ON DELETE CASCADE,
      status text NOT NULL DEFAULT 'in_progress'
        CHECK (status IN ('in_progress', 'completed', 'expired')),
      questions_encrypted bytea NOT NULL,
      answers_encrypted bytea NOT NULL,
      result_encrypted bytea,
      is_result_seen boolean NOT NULL DEFAULT false,
      time_zone text NOT NULL,
      started_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL,
      finished_at timestamptz
    );
    CREATE INDEX ON assessments (user_id, started_at);
    CREATE INDEX ON assessments (skill_id);
    CREATE UNIQUE INDEX ON assessments (user_id, skill_id) WHERE status = 'in_progress';

    CREATE TABLE user_achievements (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      code text NOT NULL,
      is_seen boolean NOT NULL DEFAULT false,
      earned_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, code)
    );

    ALTER TABLE skill_claims
      ADD COLUMN certification_id uuid REFERENCES certifications ON DELETE CASCADE,
      ADD COLUMN assessment_id uuid UNIQUE REFERENCES assessments ON DELETE CASCADE;
    CREATE UNIQUE INDEX ON skill_claims (certification_id, skill_id);
  `);
}

export function down(database) {
  return database.raw(`
    DELETE FROM skill_claims WHERE source IN ('assessment', 'certification');
    ALTER TABLE skill_claims DROP COLUMN certification_id, DROP COLUMN assessment_id;
    DROP TABLE user_achievements, assessments, certifications;
  `);
}
