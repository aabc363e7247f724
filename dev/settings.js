import os from "node:os";

/** Defaults for everything that the production entry requires. These secrets are public. */
export const DEV_SETTING_DEFAULTS = {
  DATABASE_URL: `postgres://${encodeURIComponent(os.userInfo().username)}@localhost:5432/stepwell_dev`,
  JWT_SECRET: "development-only-secret-never-use-in-production",
  DATA_KEY: Buffer.alloc(32, "development-only").toString("base64"),
  // Replaced by the address of the local inbox, once it is listening.
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "Stepwell <sign-in@example.com>",
  CORS_ORIGINS: "*",
  RATE_LIMIT_PER_MINUTE: "100000",
};
