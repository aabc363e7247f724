import { Router } from "express";
import { requirePremium } from "../../middleware/planGate.js";
import { checkQuery } from "../../middleware/validation.js";
import * as controller from "./market.controller.js";
import { marketQuerySchema } from "./market.schemas.js";

export const marketRouter = Router();

marketRouter.get(
  "/",
  requirePremium("trends"),
  checkQuery(marketQuerySchema),
  controller.getMarket,
);
