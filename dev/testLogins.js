import * as plans from "../backend/src/modules/plans/plans.service.js";
import * as users from "../backend/src/modules/users/users.service.js";
import { createSampleAccount } from "./sampleAccount/sampleAccount.js";

export const FREE_LOGIN = "free@example.com";
export const PREMIUM_LOGIN = "premium@example.com";
const STAGING_EMAIL = "unfinished-sample-account@example.com";

/** The account gets its address last, so an interrupted run is discarded and repeated. */
async function createPremiumLogin(context) {
  const unfinishedUser = await users.findUser(context, { email: STAGING_EMAIL });
  if (unfinishedUser) await users.deleteUser(context, unfinishedUser);
  const user = await createSampleAccount(context, STAGING_EMAIL);
  await users.updateUser(context, user, { email: PREMIUM_LOGIN });
}

/** Creates the logins that are missing. An existing account keeps its data. */
export async function createTestLogins(context) {
  await users.findOrCreateUser(context, { email: FREE_LOGIN });
  const premiumUser = await users.findUser(context, { email: PREMIUM_LOGIN });
  if (premiumUser) await plans.setPlan(context, premiumUser.id, { plan: "premium" });
  else await createPremiumLogin(context);
}
