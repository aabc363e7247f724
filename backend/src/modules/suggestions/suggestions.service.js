// In each function `target` is `{ source, documentId }`, where `source` is `resumeSource` or
// `jobSource`: what differs between the two kinds of document.
import { requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { ModelError } from "../../services/modelError.js";
import { enqueueReading } from "./suggestionRequests.service.js";
import * as model from "./suggestions.model.js";

// Counted from the last finished part. It covers a lost job, a stopped worker and a long queue.
const PENDING_TIMEOUT_MS = 2 * 60_000;
const UNAVAILABLE = { status: "unavailable", error: null, isPartial: false, items: [] };

function getConditions(userId, { source, documentId }) {
  return { userId, [source.idColumn]: documentId };
}

function getStatus({ status, error, updatedAt }, now) {
  const isTimedOut = status === "pending" && now - updatedAt > PENDING_TIMEOUT_MS;
  return isTimedOut
    ? { status: "failed", error: new ModelError("timeout").message }
    : { status, error };
}

/** Returns `{ status, error, isPartial, items }`, with the items that still await an answer. */
export async function getSuggestions(context, userId, target) {
  const { database, encryption, languageModel, clock } = context;
  const { source, documentId } = target;
  const [document, suggestionSet] = await Promise.all([
    source.getDocument(context, userId, documentId),
    model.findSet(database, getConditions(userId, target)),
  ]);
  if (!suggestionSet || !languageModel) return UNAVAILABLE;

  const items = encryption.decryptJson(suggestionSet.itemsEncrypted) ?? [];
  return {
    ...getStatus(suggestionSet, clock.now()),
    isPartial: suggestionSet.isPartial,
    items: items.filter((item) => !item.isAnswered && !source.isKnown(document, item)),
  };
}

/** Queues a failed set again. A set in any other status is left as it is. */
export async function retryReading(context, userId, target) {
  const { database, clock } = context;
  const suggestionSet = await model.findSet(database, getConditions(userId, target));
  if (!suggestionSet || getStatus(suggestionSet, clock.now()).status !== "failed") return;

  const { id, updatedAt } = suggestionSet;
  const changes = { status: "pending", error: null, updatedAt: clock.now() };
  const changedCount = await model.updateSet(database, { id, updatedAt }, changes);
  if (changedCount > 0) await enqueueReading(context, suggestionSet);
}

/** Accepts or dismisses one suggestion. Only the first answer counts. */
export function answerSuggestion(context, userId, target, { itemId, isAccepted }) {
  return runInTransaction(context, async (transaction) => {
    const { database, encryption } = transaction;
    const conditions = getConditions(userId, target);
    const suggestionSet = requireRecord(await model.lockSet(database, conditions), "suggestion");
    const items = encryption.decryptJson(suggestionSet.itemsEncrypted) ?? [];
    const index = items.findIndex(({ id }) => id === itemId);
    const item = requireRecord(items[index], "suggestion");
    if (item.isAnswered) return;

    const { source, documentId } = target;
    const document = await source.getDocument(transaction, userId, documentId);
    if (isAccepted && !source.isKnown(document, item)) {
      await source.applySuggestion(transaction, userId, documentId, item);
    }
    await model.updateSet(database, conditions, {
      itemsEncrypted: encryption.encryptJson(items.with(index, { ...item, isAnswered: true })),
    });
  });
}
