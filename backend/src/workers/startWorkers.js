import { createPostgresBackend, Worker } from "bullmq";
import { getQueueConnection, QUEUE_NAMES } from "../queues/jobQueues.js";
import { JOB_HANDLERS } from "./jobHandlers.js";

const CONCURRENCY_BY_QUEUE = { [QUEUE_NAMES.parsing]: 1, [QUEUE_NAMES.background]: 4 };
// A live worker renews its locks; the job of a killed one is retried after about two of these.
const LOCK_DURATION_MS = 10_000;

function startWorker(context, queueName) {
  const { settings, logger } = context;

  async function processJob(job) {
    const { handle } = JOB_HANDLERS.find(({ name }) => name === job.name);
    await handle(context, job.data);
  }

  const options = {
    connection: getQueueConnection(settings.DATABASE_URL),
    concurrency: CONCURRENCY_BY_QUEUE[queueName],
    lockDuration: LOCK_DURATION_MS,
    stalledInterval: LOCK_DURATION_MS,
  };
  const worker = new Worker(queueName, processJob, options, createPostgresBackend);
  worker.on("failed", (job, error) => logger.error({ err: error, job: job?.name }, "job failed"));
  worker.on("error", (error) => logger.warn({ err: error, queueName }, "worker connection failed"));
  return worker;
}

/** Starts a worker for each queue. Their context also holds the `resumeParser` child process. */
export async function startWorkers(context) {
  const resumeParser = context.createResumeParser();
  const workers = Object.values(QUEUE_NAMES).map((queueName) =>
    startWorker({ ...context, resumeParser }, queueName),
  );
  await Promise.all(workers.map((worker) => worker.waitUntilReady()));
  for (const jobType of JOB_HANDLERS.filter(({ intervalMs }) => intervalMs)) {
    await context.jobQueues.scheduleJob(jobType);
  }

  async function stop() {
    await Promise.all(workers.map((worker) => worker.close()));
    await resumeParser.close();
  }
  return { stop };
}
