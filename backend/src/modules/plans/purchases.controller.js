import * as users from "../users/users.service.js";
import * as purchases from "./purchases.service.js";

export async function redeemReceipt({ context, user, body }, response) {
  const updatedUser = await purchases.redeemReceipt(context, user.id, body.receipt);
  response.json(await users.describeUser(context, updatedUser));
}
