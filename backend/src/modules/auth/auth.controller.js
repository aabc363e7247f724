import * as auth from "./auth.service.js";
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
