import { codeRequestSchema, codeVerificationSchema } from "@stepwell/rules/schemas/auth.js";
import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { requireSession } from "../../middleware/session.js";
import { checkBody } from "../../middleware/validation.js";
import * as controller from "./auth.controller.js";

export const authRouter = Router();

authRouter.post("/code", limitRate, checkBody(codeRequestSchema), controller.sendCode);
authRouter.post("/verify", limitRate, checkBody(codeVerificationSchema), controller.verifyCode);
authRouter.post("/sign-out", requireSession, controller.signOut);
