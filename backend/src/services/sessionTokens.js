import { createSecretKey } from "node:crypto";
import { getUnixTime } from "date-fns/getUnixTime";
import jwt from "jsonwebtoken";

const ALGORITHM = "HS256";

/** Signs and verifies the bearer tokens, which carry a session's id and nothing else. */
export function createSessionTokens(secret, clock) {
  // Given a string, jsonwebtoken derives the key again on every call.
  const key = createSecretKey(Buffer.from(secret));

  function signToken({ id, expiresAt }) {
    return jwt.sign({ sid: id, exp: getUnixTime(expiresAt) }, key, { algorithm: ALGORITHM });
  }

  /** Returns null for a token that is malformed, forged or expired. */
  function readSessionId(token) {
    try {
      const clockTimestamp = getUnixTime(clock.now());
      return jwt.verify(token, key, { algorithms: [ALGORITHM], clockTimestamp }).sid;
    } catch {
      return null;
    }
  }

  return { signToken, readSessionId };
}
