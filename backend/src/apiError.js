/** An error that is answered as `{ code, message, ...details }`. `message` is shown to the user. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function createNotFoundError(recordName) {
  return new ApiError(404, "not_found", `We couldn't find that ${recordName}.`);
}

/** Returns `record`, or throws a 404 when it is absent. */
export function requireRecord(record, recordName) {
  if (!record) throw createNotFoundError(recordName);
  return record;
}
