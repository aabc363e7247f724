import { supportTicketSchema } from "@stepwell/rules/schemas/support.js";
import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody } from "../../middleware/validation.js";
import * as controller from "./support.controller.js";

export const supportRouter = Router();

supportRouter.post("/", limitRate, checkBody(supportTicketSchema), controller.createTicket);
