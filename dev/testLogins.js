import * as plans from "../backend/src/modules/plans/plans.service.js";
import * as users from "../backend/src/modules/users/users.service.js";

export const FREE_LOGIN = "free@example.com";
export const PREMIUM_LOGIN = "premium@example.com";

export async function createTestLogins(context) {
  await users.findOrCreateUser(context, { email: FREE_LOGIN });
  const premiumUser = await users.findOrCreateUser(context, { email: PREMIUM_LOGIN });
  await plans.setPlan(context, premiumUser.id, { plan: "premium" });
}
