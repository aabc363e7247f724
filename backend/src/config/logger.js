import pino from "pino";

// Library errors carry user data in other properties (PostgreSQL's `detail`, axios's `config`),
// so only these are logged.
export function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
