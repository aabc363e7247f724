import { runInTransaction } from "../../config/database.js";
import * as signInCodes from "../auth/signInCodes.service.js";
import * as plans from "../plans/plans.service.js";
import * as progress from "../progress/progress.service.js";
import * as model from "./users.model.js";

/** @param address `{ email }` or `{ phone }` */
export function findUser({ database }, address) {
  return model.findUser(database, address);
}

/** @param address `{ email }` or `{ phone }` */
export async function findOrCreateUser(context, address) {
  const user = await model.upsertUser(context.database, address, context.clock.now());
  return plans.resolvePlan(context, user);
}

/** Returns the account as the app sees it. */
export async function describeUser(context, user) {
  const { id, email, phone, displayName, region, tourDone, createdAt } = user;
  const profile = { id, email, phone, displayName, region, tourDone, createdAt };
  const totals = await progress.getTotals(context, id);
  return { ...profile, ...plans.describePlan(context, user), ...totals };
}

export async function updateUser(context, user, changes) {
  if (Object.keys(changes).length > 0) await model.updateUser(context.database, user.id, changes);
  return describeUser(context, { ...user, ...changes });
}

/** Every table of user data references `users` with ON DELETE CASCADE, except sign-in codes. */
export function deleteUser(context, user) {
  return runInTransaction(context, async (transaction) => {
    await signInCodes.deleteCode(transaction, user.email ?? user.phone);
    await model.deleteUser(transaction.database, user.id);
  });
}
