import cors from "cors";
import express from "express";
import helmet from "helmet";
import { rejectUnknownRoute, sendError } from "./middleware/errors.js";
import { logRequests } from "./middleware/requestLog.js";
import { requireSession } from "./middleware/session.js";
import { parseJsonBody, parseQueryString } from "./middleware/validation.js";
import { PROTECTED_ROUTERS, PUBLIC_ROUTERS } from "./modules/routers.js";

const PREFLIGHT_MAX_AGE_SECONDS = 3600;

/**
 * Builds the Express app.
 *
 * @param context the services, which controllers receive as `request.context`
 * @param extraRouters public routers by mount path, added by the entry point
 */
export function createApp(context, extraRouters = {}) {
  const { CORS_ORIGINS, TRUSTED_PROXY_COUNT } = context.settings;
  const app = express();
  app.set("trust proxy", TRUSTED_PROXY_COUNT);
  app.set("query parser", parseQueryString);
  app.set("etag", false);

  app.use(logRequests(context.logger));
  app.use(helmet());
  app.use(
    cors({
      origin: CORS_ORIGINS.includes("*") ? "*" : CORS_ORIGINS,
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use((request, response, next) => {
    request.context = context;
    // Keeps personal data out of the phone's HTTP cache, which signing out doesn't clear.
    response.set("Cache-Control", "no-store");
    next();
  });

  for (const [path, router] of Object.entries({ ...PUBLIC_ROUTERS, ...extraRouters })) {
    app.use(path, parseJsonBody, router);
  }
  for (const [path, router] of Object.entries(PROTECTED_ROUTERS)) {
    app.use(path, requireSession, parseJsonBody, router);
  }
  app.use(rejectUnknownRoute, sendError);
  return app;
}
