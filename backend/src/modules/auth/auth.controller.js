import * as auth from "./auth.service.js";
import * as oauth from "./oauth.service.js";
import * as sessions from "./sessions.service.js";

export async function sendCode({ context, body }, response) {
  response.json(await auth.sendCode(context, body));
}

export async function verifyCode({ context, body }, response) {
  response.json(await auth.signInWithCode(context, body));
}

export async function signOut({ context, sessionId }, response) {
  await sessions.endSession(context, sessionId);
  response.status(204).end();
}

export function listProviders({ context }, response) {
  response.json({ items: oauth.listProviderNames(context) });
}

export async function startOauth({ context, body }, response) {
  response.json(await oauth.startAttempt(context, body));
}

export async function redirectToApp({ context, validQuery, body }, response) {
  response.redirect(303, await oauth.buildReturnUrl(context, validQuery ?? body));
}

export async function finishOauth({ context, body }, response) {
  response.json(await auth.signInWithProvider(context, body));
}
