const GOAL_COLUMNS = ["id", "title", "targetRole", "targetDate", "notes", "status", "createdAt"];
const TRAJECTORY_COLUMNS = [
  "id",
  "goalId",
  "steps",
  "totalYears",
  "medianYears",
  "medianSource",
  "likelihood",
  "reasonEncrypted",
  "createdAt",
];

export function listGoals(database, userId) {
  return database("goals")
    .where({ userId })
    .orderBy(["targetDate", "createdAt"])
    .select(GOAL_COLUMNS);
}

export function findGoal(database, userId, id) {
  return database("goals").where({ id, userId }).first(GOAL_COLUMNS);
}

export function lockGoal(database, userId, id) {
  return findGoal(database, userId, id).forNoKeyUpdate();
}

export async function insertGoal(database, goal) {
  const [row] = await database("goals").insert(goal).returning(GOAL_COLUMNS);
  return row;
}

export function updateGoal(database, id, changes) {
  return database("goals").where({ id }).update(changes);
}

export function deleteGoal(database, userId, id) {
  return database("goals").where({ id, userId }).delete();
}

/** Lists the trajectories that match `conditions`, shortest first. */
export function listTrajectories(database, conditions) {
  return database("trajectories")
    .where(conditions)
    .orderBy(["totalYears", "id"])
    .select(TRAJECTORY_COLUMNS);
}

export function insertTrajectories(database, trajectories) {
  const rows = trajectories.map((row) => ({ ...row, steps: JSON.stringify(row.steps) }));
  return database("trajectories").insert(rows);
}

export function deleteTrajectories(database, goalId) {
  return database("trajectories").where({ goalId }).delete();
}
