// Imported by the modules that own the documents, so it imports neither of them.
import { READ_DOCUMENT_PART } from "../../queues/jobTypes.js";
import * as model from "./suggestions.model.js";

/**
 * Stores a pending set of suggestions and returns it, or null when there is no language model.
 *
 * @param documentKey `{ resumeId }` or `{ targetJobId }`
 */
export async function createSet({ database, languageModel, clock }, userId, documentKey) {
  if (!languageModel) return null;
  return model.insertSet(database, { userId, ...documentKey, updatedAt: clock.now() });
}

/** Queues the next part of a set that is committed. Does nothing for a null `suggestionSet`. */
export async function enqueueReading({ jobQueues, logger }, suggestionSet) {
  if (!suggestionSet) return;
  const setId = suggestionSet.id;
  try {
    await jobQueues.addJob(READ_DOCUMENT_PART, { setId });
  } catch (error) {
    // The built-in result stands. The set times out, and the user is then offered a retry.
    logger.warn({ err: error, setId }, "could not queue the suggestions");
  }
}
