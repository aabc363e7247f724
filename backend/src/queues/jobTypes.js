import { QUEUE_NAMES } from "./jobQueues.js";

const MINUTE_MS = 60_000;
const { parsing, background } = QUEUE_NAMES;

// A job type with `intervalMs` is scheduled; the others are added by services.
export const PARSE_RESUME = { name: "parse-resume", queueName: parsing };
export const READ_DOCUMENT_PART = { name: "read-document-part", queueName: background };
export const WRITE_PATH_ADVICE = { name: "write-path-advice", queueName: background };
export const REQUEUE_RESUMES = {
  name: "requeue-resumes",
  queueName: background,
  intervalMs: MINUTE_MS,
};
export const GRADE_ASSESSMENTS = {
  name: "grade-assessments",
  queueName: background,
  intervalMs: MINUTE_MS,
};
export const PURGE_SIGN_INS = {
  name: "purge-sign-ins",
  queueName: background,
  intervalMs: 60 * MINUTE_MS,
};
