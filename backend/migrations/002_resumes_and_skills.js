export function up(database) {
  return database.raw(`
    CREATE TABLE skills (
      id text PRIMARY KEY DEFAULT gen_random_uuid(),
      name text,
      category text NOT NULL,
      aliases text[] NOT NULL DEFAULT '{}',
      is_retired boolean NOT NULL DEFAULT false,
      owner_id uuid REFERENCES users ON DELETE CASCADE,
      name_encrypted bytea,
      CHECK ((owner_id IS NULL) = (name IS NOT NULL)),
      CHECK (num_nonnulls(name, name_encrypted) = 1)
    );
    CREATE INDEX ON skills (owner_id);

    CREATE TABLE resumes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      mime text NOT NULL,
      size_bytes integer NOT NULL,
      status text NOT NULL DEFAULT 'uploaded'
        CHECK (status IN ('uploaded', 'parsing', 'parsed', 'failed')),
      error text,
      error_code text,
      parse_attempt_count integer NOT NULL DEFAULT 0,
      file_name_encrypted bytea NOT NULL,
      file_encrypted bytea NOT NULL,
      text_encrypted bytea,
      profile_encrypted bytea,
      parsed_skills_encrypted bytea,
      own_skill_ids text[] NOT NULL DEFAULT '{}',
      saved_at timestamptz,
      created_at timestamptz NOT NULL
    );
    -- Ciphertext doesn't compress, so PostgreSQL needn't try.
    ALTER TABLE resumes ALTER COLUMN file_encrypted SET STORAGE EXTERNAL;
    CREATE INDEX ON resumes (user_id, created_at);
    CREATE INDEX ON resumes (status) WHERE status IN ('uploaded', 'parsing');

    CREATE TABLE skill_claims (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      skill_id text NOT NULL REFERENCES skills ON DELETE CASCADE,
      source text NOT NULL CHECK (source IN ('resume', 'assessment', 'certification', 'manual')),
      resume_id uuid REFERENCES resumes ON DELETE CASCADE,
      level integer NOT NULL CHECK (level BETWEEN 0 AND 100),
      confidence double precision NOT NULL DEFAULT 1,
      details_encrypted bytea,
      claimed_at timestamptz NOT NULL
    );
    CREATE INDEX ON skill_claims (user_id, skill_id);
    CREATE INDEX ON skill_claims (skill_id);
    CREATE UNIQUE INDEX ON skill_claims (resume_id, skill_id);
    CREATE UNIQUE INDEX ON skill_claims (user_id, skill_id) WHERE source = 'manual';
  `);
}

export function down(database) {
  return database.raw("DROP TABLE skill_claims, resumes, skills");
}
