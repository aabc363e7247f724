import { randomUUID } from "node:crypto";
import { ApiError } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { formatUtcDate } from "../../localDates.js";
import { requireLanguageModel } from "../../services/languageModel.js";
import { fitInput } from "../../services/promptFitting.js";
import * as coachQuota from "../plans/coachQuota.service.js";
import * as progress from "../progress/progress.service.js";
import { loadCareerRecord } from "./careerRecord.js";
import * as model from "./coach.model.js";
import { coachReplyPrompt } from "./coach.prompts.js";
import { removeUngroundedSentences } from "./replyGrounding.js";

const PAGE_SIZE = 50;
const PROMPT_MESSAGE_COUNT = 20;

function describeMessage(encryption, { id, requestId, role, textEncrypted, createdAt }) {
  return { id, requestId, role, text: encryption.decryptJson(textEncrypted), createdAt };
}

/**
 * Returns a page of the thread, oldest first, as `{ items, nextCursor, remaining, isAvailable }`.
 *
 * @param before the `nextCursor` of the newer page; omitted for the newest
 */
export async function getThread(context, user, { before }) {
  const [rows, remaining] = await Promise.all([
    model.listMessages(context.database, user.id, { limit: PAGE_SIZE + 1, before }),
    coachQuota.countRemainingMessages(context, user),
  ]);
  const pageRows = rows.slice(0, PAGE_SIZE).reverse();
  return {
    items: pageRows.map((row) => describeMessage(context.encryption, row)),
    nextCursor: rows.length > PAGE_SIZE ? pageRows[0].position : null,
    remaining,
    isAvailable: Boolean(context.languageModel),
  };
}

async function generateReply(context, user, message) {
  const { database, encryption, clock, languageModel } = context;
  const [record, rows] = await Promise.all([
    loadCareerRecord(context, user),
    model.listMessages(database, user.id, { limit: PROMPT_MESSAGE_COUNT }),
  ]);
  const input = fitInput(languageModel, coachReplyPrompt, {
    today: formatUtcDate(clock.now()),
    ...record,
    earlierMessages: rows.map(({ role, textEncrypted }) => ({
      role,
      text: encryption.decryptJson(textEncrypted),
    })),
    message,
  });
  const { reply } = await languageModel.generateReply(coachReplyPrompt, input);
  return removeUngroundedSentences(reply, input);
}

function storeExchange(context, userId, { requestId, text, reply }) {
  return runInTransaction(context, async (transaction) => {
    const { database, encryption, clock } = transaction;
    await model.lockThread(database, userId);
    if (await model.findReply(database, userId, requestId)) {
      throw new ApiError(409, "already_answered", "The coach has already answered that message.");
    }
    const sharedColumns = { userId, requestId, createdAt: clock.now() };
    await model.insertMessages(database, [
      { ...sharedColumns, role: "user", textEncrypted: encryption.encryptJson(text) },
      { ...sharedColumns, role: "assistant", textEncrypted: encryption.encryptJson(reply) },
    ]);
    await progress.recordEvent(transaction, userId, { type: "coach", key: requestId });
  });
}

function answerMessage(context, user, { text, requestId }) {
  requireLanguageModel(context);
  return coachQuota.runWithinQuota(context, user, async () => {
    const reply = await generateReply(context, user, text);
    await storeExchange(context, user.id, { requestId, text, reply });
    return reply;
  });
}

/**
 * Returns `{ reply, remaining }`. Repeating a `requestId` returns its stored reply, so a retry
 * after a lost response is not counted again.
 */
export async function sendMessage(context, user, { text, requestId = randomUUID() }) {
  const storedReply = await model.findReply(context.database, user.id, requestId);
  const reply = storedReply
    ? context.encryption.decryptJson(storedReply.textEncrypted)
    : await answerMessage(context, user, { text, requestId });
  return { reply, remaining: await coachQuota.countRemainingMessages(context, user) };
}
