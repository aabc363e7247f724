import * as coach from "./coach.service.js";
import * as rewrites from "./rewrites.service.js";

export async function getThread({ context, user, validQuery }, response) {
  response.json(await coach.getThread(context, user, validQuery));
}

export async function sendMessage({ context, user, body }, response) {
  response.json(await coach.sendMessage(context, user, body));
}

export async function listRewrites({ context, user }, response) {
  response.json({ items: await rewrites.listRewrites(context, user.id) });
}

export async function createRewrite({ context, user, body }, response) {
  response.status(201).json(await rewrites.createRewrite(context, user, body.analysisId));
}
