import { randomInt } from "node:crypto";
import {
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@stepwell/rules/limits.js";
import { formatCount } from "@stepwell/rules/text.js";
import bcrypt from "bcryptjs";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { ApiError } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import * as model from "./signInCodes.model.js";

// Sends and attempts are counted per address over one window, so a new code brings no new guesses.
const WINDOW_MINUTES = 15;
const MAX_SENDS_PER_WINDOW = 5;
const BCRYPT_COST = 10;

function createLockoutError(windowEndsAt, now, details) {
  const minuteCount = differenceInMinutes(windowEndsAt, now, { roundingMethod: "ceil" });
  const delay = minuteCount > 0 ? ` in ${formatCount(minuteCount, "minute")}` : "";
  return new ApiError(
    429,
    "too_many_attempts",
    `Too many tries. Ask for a new code${delay}.`,
    details,
  );
}

function createExpiredError() {
  const message = "That code has expired or was already used. Ask for a new one.";
  return new ApiError(400, "code_expired", message, { attemptsLeft: 0 });
}

async function reserveSend({ database }, address, now) {
  const newWindow = {
    windowEndsAt: addMinutes(now, WINDOW_MINUTES),
    sendCount: 0,
    attemptCount: 0,
  };
  const stored = await model.lockCounters(database, address, newWindow.windowEndsAt);
  const counters = stored.windowEndsAt <= now ? newWindow : stored;
  if (counters.sendCount >= MAX_SENDS_PER_WINDOW || counters.attemptCount >= MAX_SIGN_IN_ATTEMPTS) {
    throw createLockoutError(counters.windowEndsAt, now);
  }
  await model.updateCode(database, address, {
    ...counters,
    sendCount: counters.sendCount + 1,
    codeHash: null,
  });
}

/** Returns a new `{ code, expiresAt }` for `address`, replacing any earlier code. */
export async function issueCode(context, address) {
  const now = context.clock.now();
  await runInTransaction(context, (transaction) => reserveSend(transaction, address, now));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const codeHash = await bcrypt.hash(code, BCRYPT_COST);
  const expiresAt = addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES);
  await model.updateCode(context.database, address, { codeHash, expiresAt });
  return { code, expiresAt };
}

/** A code that was never delivered doesn't count against the address. */
export function refundSend({ database }, address) {
  return model.decrementSendCount(database, address);
}

/** Consumes the address's code, or throws an ApiError with `attemptsLeft`. */
export async function redeemCode({ database, clock }, address, code) {
  const now = clock.now();
  // The attempt is counted before the comparison, so parallel guesses can't exceed the limit.
  const stored = await model.incrementAttemptCount(database, address, now);
  if (!stored) throw createExpiredError();

  const attemptsLeft = MAX_SIGN_IN_ATTEMPTS - stored.attemptCount;
  if (attemptsLeft < 0) throw createLockoutError(stored.windowEndsAt, now, { attemptsLeft: 0 });
  if (!(await bcrypt.compare(code, stored.codeHash))) {
    const message = `That code didn't match. ${formatCount(attemptsLeft, "attempt")} left.`;
    throw new ApiError(400, "wrong_code", message, { attemptsLeft });
  }

  const deletedCount = await model.deleteCode(database, { address, codeHash: stored.codeHash });
  if (deletedCount === 0) throw createExpiredError();
}

export function deleteCode({ database }, address) {
  return model.deleteCode(database, { address });
}

export function purgeExpiredCodes({ database, clock }) {
  return model.deleteExpiredCodes(database, clock.now());
}
