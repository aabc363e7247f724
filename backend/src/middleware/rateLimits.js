import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { ApiError } from "../apiError.js";

/**
 * Limits costly routes for each user, or each IP address before sign-in. The count is kept per
 * process: it sheds load, while the limits that must be exact are counted in the database.
 */
export const limitRate = rateLimit({
  windowMs: 60_000,
  limit: (request) => request.context.settings.RATE_LIMIT_PER_MINUTE,
  keyGenerator: (request) => request.user?.id ?? ipKeyGenerator(request.ip),
  standardHeaders: true,
  legacyHeaders: false,
  handler: (_request, _response, next) =>
    next(new ApiError(429, "rate_limited", "That's a lot at once. Try again in a minute.")),
});
