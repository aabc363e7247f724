import { ApiError, createNotFoundError } from "../apiError.js";
import { ReadingError } from "../reading/readingError.js";
import { ModelError } from "../services/modelError.js";

const FOREIGN_KEY_VIOLATION = "23503";

/** Returns the answer to an expected error, or null for a defect or an outage. */
function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ReadingError) return new ApiError(422, error.code, error.message);
  if (error instanceof ModelError) return new ApiError(503, error.code, error.message);
  // The parent record was deleted while this request was in flight.
  if (error.code === FOREIGN_KEY_VIOLATION) return createNotFoundError("record");
  if (error.type === "entity.too.large") {
    return new ApiError(413, "request_too_large", "That's too much text to send at once.");
  }
  // Express and its body parser mark malformed requests this way.
  if (error.expose || error instanceof URIError) {
    return new ApiError(error.status ?? 400, "invalid_request", "We couldn't read that request.");
  }
  return null;
}

export function rejectUnknownRoute() {
  throw createNotFoundError("page");
}

export function sendError(error, request, response, _next) {
  const apiError =
    toApiError(error) ??
    new ApiError(500, "internal_error", "Something went wrong on our side. Please try again.");
  if (apiError.status >= 500) request.log.error({ err: error }, "request failed");

  const { status, code, message, details } = apiError;
  response.status(status).json({ code, message, ...details });
}
