import * as inventory from "./inventory.service.js";

export async function listEntries({ context, user }, response) {
  response.json({ items: await inventory.listEntries(context, user.id) });
}

export async function setLevels({ context, user, body }, response) {
  await inventory.setManualLevels(context, user.id, body.skills);
  response.status(204).end();
}
