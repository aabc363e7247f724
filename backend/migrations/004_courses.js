export function up(database) {
  return database.raw(`
    CREATE TABLE providers (
      id text PRIMARY KEY,
      name text NOT NULL,
      type text NOT NULL CHECK (type IN ('platform', 'issuer')),
      hosts text[] NOT NULL,
      pricing text NOT NULL,
      price numeric,
      price_max numeric,
      price_as_of text,
      course_format text,
      summary text,
      initials text NOT NULL,
      color text,
      is_retired boolean NOT NULL DEFAULT false
    );

    -- "listing" is the record as it was loaded. The columns after it are derived from it.
    CREATE TABLE courses (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      key text NOT NULL UNIQUE,
      is_curated boolean NOT NULL,
      is_unlisted boolean NOT NULL DEFAULT false,
      is_link_dead boolean NOT NULL DEFAULT false,
      is_retired boolean GENERATED ALWAYS AS (is_unlisted OR is_link_dead) STORED,
      listing jsonb NOT NULL,
      provider_id text NOT NULL REFERENCES providers,
      kind text NOT NULL CHECK (kind IN ('course', 'certification', 'project')),
      title text NOT NULL,
      url text NOT NULL,
      level text,
      hours integer NOT NULL CHECK (hours > 0),
      is_hours_estimated boolean NOT NULL,
      length text NOT NULL,
      pricing text NOT NULL,
      cost numeric CHECK (cost >= 0),
      cost_max numeric,
      is_cost_typical boolean NOT NULL,
      currency text NOT NULL,
      skill_ids text[] NOT NULL,
      certification_id text,
      score integer NOT NULL,
      search_terms text[] NOT NULL
    );
    CREATE INDEX ON courses (certification_id) WHERE certification_id IS NOT NULL;

    -- The views hold the active catalog, stored in the order in which it is read. They share the
    -- filter columns, and are refreshed by whatever changes the catalog.
    CREATE MATERIALIZED VIEW ranked_courses AS
      SELECT (row_number() OVER (ORDER BY score DESC, key))::integer AS rank, score,
             id AS course_id, provider_id, kind, level, length, pricing, cost,
             skill_ids[1] AS main_skill_id, array_to_tsvector(search_terms) AS search_vector
      FROM courses WHERE NOT is_retired
      ORDER BY main_skill_id, rank;
    CREATE UNIQUE INDEX ON ranked_courses (rank);
    CREATE INDEX ON ranked_courses (provider_id, rank);
    CREATE INDEX ON ranked_courses (kind, rank);
    CREATE INDEX ON ranked_courses (main_skill_id, rank);
    CREATE INDEX ON ranked_courses USING gin (search_vector);

    CREATE MATERIALIZED VIEW course_counts AS
      SELECT provider_id, kind, level, length, pricing, cost, count(*)::integer AS course_count
      FROM ranked_courses GROUP BY provider_id, kind, level, length, pricing, cost;

    -- A skill's shortlist holds its two best courses for each combination that a preference can
    -- select, so its size is bounded by the number of providers, not of courses.
    CREATE MATERIALIZED VIEW skill_courses AS
      SELECT ranked.rank, ranked.score,
             (row_number() OVER (PARTITION BY skill_id ORDER BY is_main DESC, rank))::integer
               AS skill_rank,
             row_number() OVER (
               PARTITION BY skill_id, ranked.provider_id, ranked.kind, ranked.level, ranked.pricing
               ORDER BY is_main DESC, rank
             ) <= 2 AS is_shortlisted,
             is_main, skill_id, course_id, ranked.provider_id, ranked.kind, ranked.level,
             ranked.length, ranked.pricing, ranked.cost
      FROM ranked_courses AS ranked
      JOIN courses ON courses.id = course_id,
      LATERAL (SELECT skill_id, skill_id = main_skill_id AS is_main
               FROM unnest(skill_ids) AS skill_id) AS taught
      ORDER BY skill_id, skill_rank;
    CREATE INDEX ON skill_courses (skill_id, skill_rank);
    CREATE INDEX ON skill_courses (skill_id) WHERE is_shortlisted;

    CREATE TABLE saved_courses (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      course_id uuid NOT NULL REFERENCES courses,
      saved_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, course_id)
    );

    CREATE TABLE course_preferences (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      is_free_only boolean NOT NULL,
      budget integer,
      preferred_provider_ids text[] NOT NULL,
      excluded_provider_ids text[] NOT NULL,
      subscribed_provider_ids text[] NOT NULL
    );
  `);
}

export function down(database) {
  return database.raw(`
    DROP MATERIALIZED VIEW skill_courses, course_counts, ranked_courses;
    DROP TABLE course_preferences, saved_courses, courses, providers;
  `);
}
