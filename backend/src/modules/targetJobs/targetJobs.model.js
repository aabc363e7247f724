const SUMMARY_COLUMNS = ["id", "title", "employer", "requirements"];
const DETAIL_COLUMNS = [
  "roleId",
  "sourceUrl",
  "fingerprint",
  "credentials",
  "qualities",
  "isThin",
  "createdAt",
];

function listJobColumns(database) {
  return [...SUMMARY_COLUMNS, ...DETAIL_COLUMNS, database.raw("raw_text <> '' AS has_posting")];
}

/** pg would send a JavaScript array as a PostgreSQL array. knex skips undefined values. */
function serializeJob(job) {
  return {
    ...job,
    requirements: JSON.stringify(job.requirements),
    credentials: JSON.stringify(job.credentials),
    qualities: JSON.stringify(job.qualities),
  };
}

export function listJobs(database, userId) {
  return database("targetJobs")
    .where({ userId })
    .orderBy("createdAt", "desc")
    .select("id", "title", "createdAt");
}

export function findJob(database, userId, id) {
  return database("targetJobs").where({ id, userId }).first(listJobColumns(database));
}

export function lockJob(database, userId, id) {
  return findJob(database, userId, id).forNoKeyUpdate();
}

export function findPostingText(database, userId, id) {
  return database("targetJobs").where({ id, userId }).first("rawText");
}

export function listJobSummaries(database, userId, ids) {
  return database("targetJobs")
    .where({ userId })
    .whereRaw("id = ANY(?)", [ids])
    .select(SUMMARY_COLUMNS);
}

export async function insertJob(database, job) {
  const [row] = await database("targetJobs")
    .insert(serializeJob(job))
    .returning(listJobColumns(database));
  return row;
}

export async function updateJob(database, id, changes) {
  const [row] = await database("targetJobs")
    .where({ id })
    .update(serializeJob(changes))
    .returning(listJobColumns(database));
  return row;
}

export function deleteJob(database, userId, id) {
  return database("targetJobs").where({ id, userId }).delete();
}

export async function countJobs(database, userId) {
  const [{ count }] = await database("targetJobs").where({ userId }).count();
  return count;
}

/** Deletes at most `limit` jobs that have no analysis, oldest first, and returns their number. */
export function deleteUnanalysedJobs(database, userId, limit) {
  const jobIds = database("targetJobs")
    .where({ userId })
    .whereNotIn("id", database("analyses").where({ userId }).select("targetJobId"))
    .orderBy("createdAt")
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .select("id");
  return database("targetJobs").whereRaw("id = ANY(ARRAY?)", [jobIds]).delete();
}
