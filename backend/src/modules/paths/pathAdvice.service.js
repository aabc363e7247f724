import { randomUUID } from "node:crypto";
import { requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { WRITE_PATH_ADVICE } from "../../queues/jobTypes.js";
import { requireLanguageModel } from "../../services/languageModel.js";
import { ModelError } from "../../services/modelError.js";
import {
  applyAdviceOrder,
  applyAdviceText,
  buildAdviceInput,
  selectAdvisedSteps,
} from "./advice.js";
import * as model from "./paths.model.js";
import { pathAdvicePrompt } from "./paths.prompts.js";
import { describePath, getPath, listSteps } from "./paths.service.js";

/** Queues the model's pass over a path, if there is a model, and returns the path at once. */
export async function requestAdvice(context, userId, pathId) {
  const { database, clock, jobQueues, languageModel } = context;
  if (!languageModel) return getPath(context, userId, pathId);

  const adviceRequestId = randomUUID();
  const changes = { adviceStatus: "pending", adviceRequestId, adviceRequestedAt: clock.now() };
  const storedPath = await model.updatePath(database, { id: pathId, userId }, changes);
  const path = await describePath(context, requireRecord(storedPath, "path"));
  await jobQueues.addJob(WRITE_PATH_ADVICE, { pathId, adviceRequestId });
  return path;
}

function storeAdvice(context, conditions, advice) {
  return runInTransaction(context, async (transaction) => {
    // The update locks the path, which the user may have changed during the model's reply.
    const path = await model.updatePath(transaction.database, conditions, { adviceStatus: "done" });
    if (!path) return;

    const currentSteps = await listSteps(transaction, path);
    const steps = applyAdviceText(currentSteps, advice.advisedSteps, advice.reply);
    const orderedSteps = path.isEdited ? steps : applyAdviceOrder({ ...path, steps }, advice);
    await model.replaceSteps(transaction.database, path, orderedSteps);
  });
}

/** The job handler. A job that was repeated, or overtaken by a newer request, changes nothing. */
export async function writeAdvice(context, { pathId, adviceRequestId }) {
  const { database, taxonomy, logger } = context;
  const conditions = { id: pathId, adviceRequestId, adviceStatus: "pending" };
  const path = await model.findPath(database, conditions);
  if (!path) return;

  const advisedSteps = selectAdvisedSteps(await listSteps(context, path));
  if (advisedSteps.length === 0) {
    await model.updatePath(database, conditions, { adviceStatus: "done" });
    return;
  }
  try {
    const input = buildAdviceInput(path.title, advisedSteps, taxonomy);
    const reply = await requireLanguageModel(context).generateReply(pathAdvicePrompt, input);
    await storeAdvice(context, conditions, { advisedSteps, input, reply });
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    logger.warn({ err: error, pathId }, "the language model gave no path advice");
    await model.updatePath(database, conditions, { adviceStatus: "failed" });
  }
}
