import * as users from "./users.service.js";

export async function getUser({ context, user }, response) {
  response.json(await users.describeUser(context, user));
}

export async function updateUser({ context, user, body }, response) {
  response.json(await users.updateUser(context, user, body));
}

export async function deleteUser({ context, user }, response) {
  await users.deleteUser(context, user);
  response.status(204).end();
}
