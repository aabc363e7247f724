const UNREACHABLE = {
  code: "network",
  message: "Couldn't reach Stepwell. Check your connection and try again.",
};
const TIMED_OUT = { code: "timeout", message: "That took too long. Please try again." };
const UNEXPECTED = { code: "unexpected", message: "Something went wrong. Please try again." };

const AXIOS_TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];
const TRANSIENT_STATUSES = [0, 408, 429];

/**
 * A failed API call. `status` is 0 when no response arrived, `message` is fit to show, and the
 * other fields of the response body (`attemptsLeft`, `feature`) are copied onto the error.
 */
export class ApiError extends Error {
  constructor(status, { message, ...fields }) {
    super(message);
    Object.assign(this, fields, { name: "ApiError", status });
  }
}

export function convertToApiError({ response, code }) {
  if (!response) {
    return new ApiError(0, AXIOS_TIMEOUT_CODES.includes(code) ? TIMED_OUT : UNREACHABLE);
  }
  // A proxy in front of the API answers with a page of its own, not with `{code, message}`.
  const isApiBody = response.data?.code && response.data.message;
  return new ApiError(response.status, isApiBody ? response.data : UNEXPECTED);
}

/** Whether the same request may succeed later. */
export function isTransientError(error) {
  return TRANSIENT_STATUSES.includes(error.status) || error.status >= 500;
}

/** The text to show for any thrown value. A programming error never shows its own message. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : UNEXPECTED.message;
}
