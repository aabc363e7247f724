import { subDays } from "date-fns/subDays";
import { readResume } from "../../backend/src/reading/resume/readResume.js";
import { JOB_HANDLERS } from "../../backend/src/workers/jobHandlers.js";
import { createStandInModel } from "../languageModel/standInModel.js";

function createTextParser(taxonomy) {
  return {
    parse: (buffer, options) =>
      readResume({ format: "text", text: buffer.toString() }, taxonomy, options),
  };
}

/**
 * Returns a context for the real services in which jobs run inline with the stand-in model. A
 * queued job would reach a worker, whose model may be a real one.
 */
export function createSeedingContext(context) {
  const seedingContext = {
    ...context,
    languageModel: createStandInModel(),
    resumeParser: createTextParser(context.taxonomy),
    jobQueues: { addJob: runJob },
  };

  function runJob(jobType, payload) {
    const { handle } = JOB_HANDLERS.find(({ name }) => name === jobType.name);
    return handle(seedingContext, payload);
  }

  return seedingContext;
}

export function backdateContext(context, dayCount) {
  return { ...context, clock: { now: () => subDays(context.clock.now(), dayCount) } };
}
