import * as skills from "./skills.service.js";

export async function searchSkills({ context, user, validQuery }, response) {
  response.json({ items: await skills.searchSkills(context, user.id, validQuery) });
}

export async function createSkill({ context, user, body }, response) {
  response.status(201).json(await skills.findOrCreateSkill(context, user.id, body.name));
}

export function searchRoles({ context, validQuery }, response) {
  response.json({ items: skills.searchRoles(context, validQuery) });
}
