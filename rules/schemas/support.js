import { z } from "zod";
import { createTextSchema } from "./common.js";

const MAX_TICKET_LENGTH = 4000;

export const supportTicketSchema = z.object({
  body: createTextSchema("a message", MAX_TICKET_LENGTH),
});
