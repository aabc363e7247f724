import { runInTransaction } from "../../config/database.js";
import * as signInCodes from "../auth/signInCodes.service.js";
import * as plans from "../plans/plans.service.js";
import * as progress from "../progress/progress.service.js";
import * as model from "./users.model.js";

export async function findOrCreateUser(context, email) {
  const user = await model.upsertUser(context.database, { email, createdAt: context.clock.now() });
  return plans.resolvePlan(context, user);
}

/** Returns the account as the app sees it. */
export async function describeUser(context, user) {
  const { id, email, displayName, plan, planExpiresAt, region, tourDone, createdAt } = user;
  const totals = await progress.getTotals(context, id);
  return { id, email, displayName, plan, planExpiresAt, region, tourDone, createdAt, ...totals };
}

export async function updateUser(context, user, changes) {
  if (Object.keys(changes).length > 0) await model.updateUser(context.database, user.id, changes);
  return describeUser(context, { ...user, ...changes });
}

/** Every table of user data references `users` with ON DELETE CASCADE, except sign-in codes. */
export function deleteUser(context, user) {
  return runInTransaction(context, async (transaction) => {
    await signInCodes.deleteCode(transaction, user.email);
    await model.deleteUser(transaction.database, user.id);
  });
}
