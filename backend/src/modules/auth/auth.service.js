import { ApiError } from "../../apiError.js";
import * as users from "../users/users.service.js";
import * as sessions from "./sessions.service.js";
import * as signInCodes from "./signInCodes.service.js";
import { buildSignInMail } from "./signInMail.js";

export async function sendCode(context, { email }) {
  const { code, expiresAt } = await signInCodes.issueCode(context, email);
  try {
    await context.mail.sendMail({ to: email, ...buildSignInMail(code) });
  } catch (error) {
    context.logger.error({ err: error }, "sign-in code delivery failed");
    await signInCodes.refundSend(context, email);
    throw new ApiError(503, "delivery_failed", "We couldn't send your code. Please try again.");
  }
  return { expiresAt };
}

export async function signInWithCode(context, { email, code }) {
  await signInCodes.redeemCode(context, email, code);
  const user = await users.findOrCreateUser(context, email);
  return {
    token: await sessions.startSession(context, user.id),
    user: await users.describeUser(context, user),
  };
}

export async function purgeExpiredSignIns(context) {
  await signInCodes.purgeExpiredCodes(context);
  await sessions.purgeExpiredSessions(context);
}
