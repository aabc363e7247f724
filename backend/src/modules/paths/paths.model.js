function serializePath(path) {
  const { gaps, omittedCredentials } = path;
  return {
    ...path,
    gaps: JSON.stringify(gaps),
    omittedCredentials: JSON.stringify(omittedCredentials),
  };
}

function toStepRow({ course, done: _done, ...columns }) {
  return { ...columns, courseId: course?.id ?? null };
}

/** The first row is the current path. */
export function listPathSummaries(database, userId) {
  return database("learningPaths as paths")
    .leftJoin("pathSteps as steps", "steps.pathId", "paths.id")
    .where("paths.userId", userId)
    .groupBy("paths.id")
    .select("paths.id", "analysisId", "paths.title")
    .count({ stepCount: "steps.id", doneCount: "doneAt" })
    .orderBy("lastUsedAt", "desc");
}

/** Returns the most recently used path that matches `conditions`. */
export function findPath(database, conditions) {
  return database("learningPaths").where(conditions).orderBy("lastUsedAt", "desc").first();
}

/** Returns undefined when the analysis already has a path. */
export async function insertPath(database, path) {
  const [row] = await database("learningPaths")
    .insert(serializePath(path))
    .onConflict("analysisId")
    .ignore()
    .returning("*");
  return row;
}

/** Returns the updated row, or undefined when none matches. */
export async function updatePath(database, conditions, changes) {
  const [row] = await database("learningPaths")
    .where(conditions)
    .update(serializePath(changes))
    .returning("*");
  return row;
}

export function deletePath(database, userId, id) {
  return database("learningPaths").where({ id, userId }).delete();
}

export function listSteps(database, userId, pathId) {
  return database("pathSteps").where({ userId, pathId }).orderBy("position");
}

/** Lists one step for each catalog entry that the user has finished, in any path. */
export function listDoneCatalogSteps(database, userId) {
  return database("pathSteps")
    .distinctOn("courseId")
    .where({ userId })
    .whereNotNull("courseId")
    .whereNotNull("doneAt")
    .orderBy(["courseId", "doneAt"]);
}

/** Makes `steps`, in their order, the whole of the path. A step that has an `id` keeps it. */
export async function replaceSteps(database, { id: pathId, userId }, steps) {
  await database("pathSteps").where({ pathId }).delete();
  const rows = steps.map((step, position) => ({ ...toStepRow(step), userId, pathId, position }));
  if (rows.length > 0) await database("pathSteps").insert(rows);
}
