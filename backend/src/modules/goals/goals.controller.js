import * as goals from "./goals.service.js";
import * as trajectories from "./trajectories.service.js";

export async function listGoals({ context, user }, response) {
  response.json({ items: await goals.listGoals(context, user.id) });
}

export async function createGoal({ context, user, body }, response) {
  response.status(201).json(await goals.createGoal(context, user.id, body));
}

export async function updateGoal({ context, user, params, body }, response) {
  response.json(await goals.updateGoal(context, user.id, params.id, body));
}

export async function deleteGoal({ context, user, params }, response) {
  await goals.deleteGoal(context, user.id, params.id);
  response.status(204).end();
}

export async function predictTrajectories({ context, user, params }, response) {
  response.json(await trajectories.predictTrajectories(context, user.id, params.id));
}
