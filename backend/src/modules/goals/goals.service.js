import { isTargetDateAllowed, PAST_DATE_MESSAGE } from "@stepwell/rules/goals.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { getEarliestLocalDate } from "../../localDates.js";
import * as progress from "../progress/progress.service.js";
import * as model from "./goals.model.js";

function assertTargetDate({ clock }, targetDate, savedDate) {
  const today = getEarliestLocalDate(clock.now());
  if (!isTargetDateAllowed(targetDate, { today, savedDate })) {
    throw new ApiError(400, "invalid_input", PAST_DATE_MESSAGE, { field: "targetDate" });
  }
}

async function listTrajectories({ database, encryption }, conditions) {
  const rows = await model.listTrajectories(database, conditions);
  return rows.map(({ reasonEncrypted, ...trajectory }) => ({
    ...trajectory,
    reason: encryption.decryptJson(reasonEncrypted),
  }));
}

/** Lists the user's goals by target date, each with its `trajectories`. */
export async function listGoals(context, userId) {
  const [goals, trajectories] = await Promise.all([
    model.listGoals(context.database, userId),
    listTrajectories(context, { userId }),
  ]);
  return goals.map((goal) => ({
    ...goal,
    trajectories: trajectories.filter(({ goalId }) => goalId === goal.id),
  }));
}

export async function getGoal(context, userId, goalId) {
  const goal = requireRecord(await model.findGoal(context.database, userId, goalId), "goal");
  return { ...goal, trajectories: await listTrajectories(context, { goalId }) };
}

export function createGoal(context, userId, fields) {
  assertTargetDate(context, fields.targetDate);
  return runInTransaction(context, async (transaction) => {
    const goal = await model.insertGoal(transaction.database, {
      ...fields,
      userId,
      status: "active",
      createdAt: context.clock.now(),
    });
    await progress.recordEvent(transaction, userId, { type: "goal", key: goal.id });
    return { ...goal, trajectories: [] };
  });
}

/** Changing the target role deletes the trajectories, which lead to the old one. */
export function updateGoal(context, userId, goalId, changes) {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const savedGoal = requireRecord(await model.lockGoal(database, userId, goalId), "goal");
    const goal = { ...savedGoal, ...changes };
    assertTargetDate(context, goal.targetDate, savedGoal.targetDate);
    await model.updateGoal(database, goalId, goal);
    if (goal.targetRole !== savedGoal.targetRole) await model.deleteTrajectories(database, goalId);
    return getGoal(transaction, userId, goalId);
  });
}

export async function deleteGoal({ database }, userId, goalId) {
  requireRecord(await model.deleteGoal(database, userId, goalId), "goal");
}
