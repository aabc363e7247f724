export const MAX_RESUME_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = "File too large (max 5 MB)";

export const MAX_POSTING_LENGTH = 50_000;
export const MAX_TITLE_LENGTH = 120;
export const MAX_SKILL_NAME_LENGTH = 60;
export const MAX_RESUME_SKILL_COUNT = 1000;

// What one account can store, on any plan.
export const MAX_FAILED_RESUME_COUNT = 20;
export const MAX_TARGET_JOB_COUNT = 1000;
export const MAX_OWN_SKILL_COUNT = 2000;

/** A posting with fewer requirements than this is reported as thin. */
export const MIN_REQUIREMENT_COUNT = 5;
export const NO_REQUIREMENTS_MESSAGE =
  "This job has no skills to compare yet. Add some, or pick a role to use its typical skills.";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;
