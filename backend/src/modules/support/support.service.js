import { hasPremiumAccess } from "@stepwell/rules/plans.js";
import * as model from "./support.model.js";

export function createTicket({ database, clock }, user, { body }) {
  return model.insertTicket(database, {
    userId: user.id,
    body,
    priority: hasPremiumAccess(user.plan),
    createdAt: clock.now(),
  });
}
