// Usage: npm run plan -- grant ADDRESS [DAYS] | npm run plan -- end ADDRESS
import { addHours } from "date-fns/addHours";
import { z } from "zod";
import { addressSchema } from "../src/modules/auth/auth.schemas.js";
import * as plans from "../src/modules/plans/plans.service.js";
import * as users from "../src/modules/users/users.service.js";
import { runDatabaseScript } from "./databaseScript.js";

const MAX_DAY_COUNT = 3650;
const USAGE = `Usage: npm run plan -- grant ADDRESS [DAYS]
       npm run plan -- end ADDRESS
ADDRESS is the account's e-mail address or phone number. DAYS is 1 to ${MAX_DAY_COUNT}.`;

const dayCountSchema = z.coerce.number().int().min(1).max(MAX_DAY_COUNT);
const argumentsSchema = z.union([
  z.tuple([z.literal("grant"), z.string(), dayCountSchema.optional()]),
  z.tuple([z.literal("end"), z.string()]),
]);

async function requireUser(context, addressText) {
  const addressKind = addressText.includes("@") ? "email" : "phone";
  const { data: address } = addressSchema.safeParse({ [addressKind]: addressText });
  const user = address && (await users.findUser(context, address));
  if (!user) throw new Error(`No account has the address ${addressText}`);
  return user;
}

await runDatabaseScript(async ({ database }) => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new Error(USAGE);
  const [action, addressText, dayCount] = parsedArguments.data;
  const user = await requireUser({ database }, addressText);

  const plan = action === "grant" ? "premium" : "free";
  const planExpiresAt = dayCount ? addHours(new Date(), dayCount * 24) : null;
  await plans.setPlan({ database }, user.id, { plan, planExpiresAt });
  const expiryText = planExpiresAt ? ` until ${planExpiresAt.toISOString()}` : "";
  console.log(`${addressText}: ${plan}${expiryText}`);
});
