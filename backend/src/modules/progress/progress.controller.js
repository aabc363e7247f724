import * as progress from "./progress.service.js";

export async function listAchievements({ context, user }, response) {
  response.json({ items: await progress.listAchievements(context, user.id) });
}

export async function markAchievementsSeen({ context, user, body }, response) {
  await progress.markAchievementsSeen(context, user.id, body.codes);
  response.status(204).end();
}
