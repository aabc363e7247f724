export function up(database) {
  return database.raw(`
    ALTER TABLE users
      ALTER COLUMN email DROP NOT NULL,
      ADD COLUMN phone text UNIQUE,
      ADD COLUMN plan_source text CHECK (plan_source IN ('store', 'operator')),
      ADD COLUMN plan_renews boolean NOT NULL DEFAULT false,
      ADD COLUMN plan_check_at timestamptz,
      ADD COLUMN trial_ends_at timestamptz,
      ADD CHECK (email IS NOT NULL OR phone IS NOT NULL);

    CREATE TABLE purchases (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      subscription_id text NOT NULL UNIQUE,
      receipt_encrypted bytea NOT NULL,
      is_trial boolean NOT NULL,
      will_renew boolean NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON purchases (user_id);

    CREATE TABLE identities (
      provider text NOT NULL,
      subject text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (provider, subject)
    );
    CREATE INDEX ON identities (user_id);

    CREATE TABLE oauth_attempts (
      state text PRIMARY KEY,
      provider text NOT NULL,
      challenge text NOT NULL,
      return_url text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE support_tickets (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      body text NOT NULL,
      priority boolean NOT NULL,
      created_at timestamptz NOT NULL,
      closed_at timestamptz
    );
    CREATE INDEX ON support_tickets (user_id);
  `);
}

export function down(database) {
  return database.raw(`
    DROP TABLE support_tickets, oauth_attempts, identities, purchases;
    ALTER TABLE users
      DROP COLUMN trial_ends_at,
      DROP COLUMN plan_check_at,
      DROP COLUMN plan_renews,
      DROP COLUMN plan_source,
      DROP COLUMN phone,
      ALTER COLUMN email SET NOT NULL;
  `);
}
