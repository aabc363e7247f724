import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody } from "../../middleware/validation.js";
import * as controller from "./purchases.controller.js";
import { receiptSchema } from "./purchases.schemas.js";

export const purchasesRouter = Router();

purchasesRouter.post("/", limitRate, checkBody(receiptSchema), controller.redeemReceipt);
