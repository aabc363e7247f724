import { z } from "zod";
import { createTextSchema } from "./common.js";

export const MAX_COACH_MESSAGE_LENGTH = 2000;

export const coachMessageSchema = z.object({
  text: createTextSchema("a message", MAX_COACH_MESSAGE_LENGTH),
  requestId: z.guid().optional(),
});
