export function up(database) {
  return database.raw(`
    -- A path outlives its analysis, so it keeps its own copy of the job and the gaps.
    CREATE TABLE learning_paths (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      analysis_id uuid UNIQUE REFERENCES analyses ON DELETE SET NULL,
      title text NOT NULL,
      pace integer NOT NULL,
      intensity text NOT NULL CHECK (intensity IN ('light', 'standard', 'intense')),
      job json NOT NULL DEFAULT '{}',
      gaps json NOT NULL DEFAULT '[]',
      omitted_credentials json NOT NULL DEFAULT '[]',
      is_edited boolean NOT NULL DEFAULT false,
      advice_status text CHECK (advice_status IN ('pending', 'done', 'failed')),
      advice_request_id uuid,
      advice_requested_at timestamptz,
      last_used_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON learning_paths (user_id, last_used_at);

    CREATE TABLE path_steps (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      path_id uuid NOT NULL REFERENCES learning_paths ON DELETE CASCADE,
      position integer NOT NULL,
      kind text NOT NULL CHECK (kind IN ('course', 'certification', 'project')),
      course_id uuid REFERENCES courses,
      activity text CHECK (activity IN ('project', 'practice', 'supervised')),
      title text NOT NULL,
      hours integer NOT NULL CHECK (hours > 0),
      skill_ids text[] NOT NULL,
      reason text NOT NULL,
      brief text,
      advice text,
      is_user_chosen boolean NOT NULL DEFAULT false,
      done_at timestamptz,
      CHECK ((course_id IS NULL) <> (activity IS NULL)),
      UNIQUE (path_id, course_id)
    );
    CREATE INDEX ON path_steps (user_id);
  `);
}

export function down(database) {
  return database.raw("DROP TABLE path_steps, learning_paths");
}
