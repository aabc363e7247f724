import { randomUUID } from "node:crypto";
import { runInTransaction } from "../../config/database.js";
import { normalizeSkillName } from "../../reading/skills/names.js";
import { requireLanguageModel } from "../../services/languageModel.js";
import { ModelError } from "../../services/modelError.js";
import { splitIntoParts } from "./documentParts.js";
import { jobSource } from "./jobSource.js";
import { resumeSource } from "./resumeSource.js";
import { enqueueReading } from "./suggestionRequests.service.js";
import * as model from "./suggestions.model.js";

const MAX_PART_COUNT = 8;

/** Returns the document's `partCount`, and the verified, new `suggestions` of its next part. */
async function findSuggestions(context, suggestionSet) {
  const languageModel = requireLanguageModel(context);
  const source = suggestionSet.resumeId ? resumeSource : jobSource;
  const { userId, nextPartIndex, [source.idColumn]: documentId } = suggestionSet;
  const document = await source.getDocument(context, userId, documentId);
  const text = await source.getText(context, userId, documentId);

  const { taxonomy, clock } = context;
  const { lines, verifyItem } = source.createVerifier({ ...document, text }, taxonomy, clock.now());
  const knownNames = source.listKnownNames(document);
  const parts = splitIntoParts(languageModel, source.prompt, { lines, knownNames });
  if (nextPartIndex >= parts.length) return { partCount: parts.length, suggestions: [] };

  const { items } = await languageModel.generateReply(source.prompt, parts[nextPartIndex]);
  const suggestions = items
    .map(verifyItem)
    .filter((suggestion) => suggestion && !source.isKnown(document, suggestion));
  return { partCount: parts.length, suggestions };
}

function getSuggestionKey({ section, name, entry }) {
  return [section, normalizeSkillName(name), entry?.employer].join();
}

function mergeSuggestions(storedItems, suggestions) {
  const itemsByKey = new Map(storedItems.map((item) => [getSuggestionKey(item), item]));
  for (const suggestion of suggestions) {
    const key = getSuggestionKey(suggestion);
    if (!itemsByKey.has(key)) itemsByKey.set(key, { id: randomUUID(), ...suggestion });
  }
  return [...itemsByKey.values()];
}

/** Stores a part's result in the set that matches `conditions`. Returns whether a part is left. */
function storePart(context, conditions, { partCount, suggestions }) {
  return runInTransaction(context, async ({ database, encryption, clock }) => {
    // Read again under a lock: the user may have answered a suggestion during the model's reply.
    const suggestionSet = await model.lockSet(database, conditions);
    if (!suggestionSet) return false;

    const storedItems = encryption.decryptJson(suggestionSet.itemsEncrypted) ?? [];
    const nextPartIndex = suggestionSet.nextPartIndex + 1;
    const hasNextPart = nextPartIndex < Math.min(partCount, MAX_PART_COUNT);
    await model.updateSet(database, conditions, {
      status: hasNextPart ? "pending" : "done",
      nextPartIndex,
      isPartial: partCount > MAX_PART_COUNT,
      itemsEncrypted: encryption.encryptJson(mergeSuggestions(storedItems, suggestions)),
      updatedAt: clock.now(),
    });
    return hasNextPart;
  });
}

/**
 * The job handler. Each part is a job of its own, so that a long document delays neither other
 * users nor a shutdown, and a retry resumes at the part that failed.
 */
export async function readNextPart(context, { setId }) {
  const { database, logger } = context;
  const suggestionSet = await model.findSet(database, { id: setId, status: "pending" });
  if (!suggestionSet) return;

  // A repeated job finds the index moved on, and changes nothing.
  const conditions = { id: setId, nextPartIndex: suggestionSet.nextPartIndex };
  try {
    const result = await findSuggestions(context, suggestionSet);
    const hasNextPart = await storePart(context, conditions, result);
    if (hasNextPart) await enqueueReading(context, suggestionSet);
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    logger.warn({ err: error, setId }, "the language model gave no suggestions");
    await model.updateSet(database, conditions, { status: "failed", error: error.message });
  }
}
