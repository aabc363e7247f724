import * as inventory from "./inventory.service.js";

export async function listEntries({ context, user }, response) {
  response.json({ items: await inventory.listEntries(context, user.id) });
}

export async function setLevels({ context, user, body }, response) {
  await inventory.setManualLevels(context, user.id, body.skills);
  response.status(204).end();
}

export async function getEntry({ context, user, params }, response) {
  response.json(await inventory.getEntry(context, user.id, params.skillId));
}

export async function removeEntry({ context, user, params }, response) {
  await inventory.removeEntry(context, user.id, params.skillId);
  response.status(204).end();
}

export async function withdrawLevel({ context, user, params }, response) {
  await inventory.withdrawManualLevel(context, user.id, params.skillId);
  response.status(204).end();
}
