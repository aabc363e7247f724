import { createPostgresBackend, Queue } from "bullmq";

/** Parsing has its own queue, so that slow language model calls never delay an upload. */
export const QUEUE_NAMES = { parsing: "parsing", background: "background" };

const POOL_SIZE = 2;
const JOB_OPTIONS = {
  attempts: 3,
  backoff: { type: "exponential", delay: 1000 },
  removeOnComplete: true,
  removeOnFail: true,
};

export function getQueueConnection(databaseUrl) {
  return { connectionString: databaseUrl, max: POOL_SIZE, migrate: true };
}

/** Opens the queues. A job type is `{ name, queueName }`; a payload holds ids, never user text. */
export async function createJobQueues(databaseUrl, logger) {
  const queues = new Map();
  for (const queueName of Object.values(QUEUE_NAMES)) {
    const options = { connection: getQueueConnection(databaseUrl), defaultJobOptions: JOB_OPTIONS };
    const queue = new Queue(queueName, options, createPostgresBackend);
    queue.on("error", (error) => logger.warn({ err: error, queueName }, "queue connection failed"));
    await queue.waitUntilReady();
    queues.set(queueName, queue);
  }

  return {
    /** While a job with the same `options.jobId` is waiting or active, the call does nothing. */
    addJob: ({ name, queueName }, payload, options) =>
      queues.get(queueName).add(name, payload, options),
    scheduleJob: ({ name, queueName, intervalMs }) =>
      queues.get(queueName).upsertJobScheduler(name, { every: intervalMs }, { name }),
    close: () => Promise.all([...queues.values()].map((queue) => queue.close())),
  };
}
