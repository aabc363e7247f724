import { Router, urlencoded } from "express";
import { crossOriginOpenerPolicy } from "helmet";
import { limitRate } from "../../middleware/rateLimits.js";
import { requireSession } from "../../middleware/session.js";
import { checkBody, checkQuery } from "../../middleware/validation.js";
import * as controller from "./auth.controller.js";
import {
  addressSchema,
  addressWithCodeSchema,
  oauthAttemptSchema,
  oauthCallbackSchema,
  oauthSignInSchema,
} from "./auth.schemas.js";

export const authRouter = Router();

authRouter.post("/code", limitRate, checkBody(addressSchema), controller.sendCode);
authRouter.post("/verify", limitRate, checkBody(addressWithCodeSchema), controller.verifyCode);
authRouter.post("/sign-out", requireSession, controller.signOut);

authRouter.get("/providers", controller.listProviders);
authRouter.post("/oauth/start", limitRate, checkBody(oauthAttemptSchema), controller.startOauth);
authRouter.post("/oauth", limitRate, checkBody(oauthSignInSchema), controller.finishOauth);

// Helmet's default policy would detach a sign-in window from the client that opened it.
authRouter.use("/oauth/callback", crossOriginOpenerPolicy({ policy: "unsafe-none" }));
// Google redirects to this address, and Apple posts a form to it.
authRouter
  .route("/oauth/callback")
  .get(checkQuery(oauthCallbackSchema), controller.redirectToApp)
  .post(urlencoded(), checkBody(oauthCallbackSchema), controller.redirectToApp);
