import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@stepwell/rules/limits.js";
import { ApiError } from "../../apiError.js";
import * as users from "../users/users.service.js";
import * as oauth from "./oauth.service.js";
import * as sessions from "./sessions.service.js";
import * as signInCodes from "./signInCodes.service.js";
import { buildSignInMail } from "./signInMail.js";

function deliverCode({ mail, sms }, { email, phone }, code) {
  if (email) return mail.sendMail({ to: email, ...buildSignInMail(code) });
  const text = `Your Stepwell code is ${code}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
  return sms.sendSms({ to: phone, text });
}

async function signInUser(context, user) {
  return {
    token: await sessions.startSession(context, user.id),
    user: await users.describeUser(context, user),
  };
}

/** @param address `{ email }` or `{ phone }` */
export async function sendCode(context, address) {
  if (address.phone && !context.sms) {
    const message = "We can't send codes by text message. Use your e-mail instead.";
    throw new ApiError(400, "sms_unavailable", message);
  }

  const recipient = address.email ?? address.phone;
  const { code, expiresAt } = await signInCodes.issueCode(context, recipient);
  try {
    await deliverCode(context, address, code);
  } catch (error) {
    context.logger.error({ err: error }, "sign-in code delivery failed");
    await signInCodes.refundSend(context, recipient);
    throw new ApiError(503, "delivery_failed", "We couldn't send your code. Please try again.");
  }
  return { expiresAt };
}

export async function signInWithCode(context, { code, ...address }) {
  await signInCodes.redeemCode(context, address.email ?? address.phone, code);
  return signInUser(context, await users.findOrCreateUser(context, address));
}

export async function signInWithProvider(context, proof) {
  return signInUser(context, await oauth.redeemAttempt(context, proof));
}

export async function purgeExpiredSignIns(context) {
  await signInCodes.purgeExpiredCodes(context);
  await oauth.purgeExpiredAttempts(context);
  await sessions.purgeExpiredSessions(context);
}
