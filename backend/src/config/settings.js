import { z } from "zod";

const DATA_KEY_BYTES = 32;

const requiredString = z.string("is required");
const dataKeySchema = requiredString.refine(
  (key) => Buffer.from(key, "base64").length === DATA_KEY_BYTES,
  `must be ${DATA_KEY_BYTES} bytes in base64; generate one with: openssl rand -base64 32`,
);
const listSchema = z.string().transform((list) => list.split(",").map((item) => item.trim()));

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PROCESS_ROLE: z.enum(["all", "api", "worker"]).default("all"),
  JWT_SECRET: requiredString.min(32, "must be at least 32 characters"),
  DATA_KEY: dataKeySchema,
  PREVIOUS_DATA_KEY: dataKeySchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: requiredString,
  MODEL_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/\/v1\/?$/, "must end in /v1")
    .optional(),
  MODEL_NAME: z.string().default("default"),
  MODEL_CONTEXT_TOKENS: z.coerce.number().int().min(4096).default(8192),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: "must be an https:// URL" })
    .transform((url) => url.replace(/\/$/, ""))
    .optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  CORS_ORIGINS: listSchema.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(60),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

const DEPENDENCIES_BY_SETTING = {
  GOOGLE_CLIENT_ID: ["GOOGLE_CLIENT_SECRET", "PUBLIC_URL"],
  APPLE_CLIENT_ID: ["PUBLIC_URL"],
};

function checkDependencies(settings, refinement) {
  for (const [name, dependencies] of Object.entries(DEPENDENCIES_BY_SETTING)) {
    if (!settings[name]) continue;
    for (const missingName of dependencies.filter((dependency) => !settings[dependency])) {
      refinement.addIssue({ path: [missingName], message: `is required with ${name}` });
    }
  }
}

export class SettingsError extends Error {}

/**
 * Validates environment variables. An empty variable counts as unset.
 *
 * @param names limits validation to these settings, for scripts that need only a few
 */
export function parseSettings(environment, names = Object.keys(settingsSchema.shape)) {
  const schema = settingsSchema.pick(Object.fromEntries(names.map((name) => [name, true])));
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.superRefine(checkDependencies).safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new SettingsError(["Invalid settings:", ...problems].join("\n"));
}
