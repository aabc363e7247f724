import { ApiError } from "../apiError.js";
import * as sessions from "../modules/auth/sessions.service.js";

/** Sets `request.user` and `request.sessionId` from the bearer token, or answers 401. */
export async function requireSession(request, _response, next) {
  const [, token] = request.get("Authorization")?.match(/^Bearer (\S+)$/i) ?? [];
  const session = token && (await sessions.findSession(request.context, token));
  if (!session) throw new ApiError(401, "unauthorized", "Please sign in again.");

  request.sessionId = session.id;
  request.user = session.user;
  next();
}
