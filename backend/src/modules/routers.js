import { analysesRouter } from "./analyses/analyses.routes.js";
import { assessmentsRouter } from "./assessments/assessments.routes.js";
import { authRouter } from "./auth/auth.routes.js";
import { certificationsRouter } from "./certifications/certifications.routes.js";
import { coachRouter } from "./coach/coach.routes.js";
import { coursesRouter, providersRouter } from "./courses/courses.routes.js";
import { goalsRouter } from "./goals/goals.routes.js";
import { healthRouter } from "./health/health.routes.js";
import { inventoryRouter } from "./inventory/inventory.routes.js";
import { marketRouter } from "./market/market.routes.js";
import { pathsRouter } from "./paths/paths.routes.js";
import { achievementsRouter } from "./progress/progress.routes.js";
import { purchasesRouter } from "./plans/purchases.routes.js";
import { resumesRouter } from "./resumes/resumes.routes.js";
import { rolesRouter, skillsRouter } from "./skills/skills.routes.js";
import { suggestionsRouter } from "./suggestions/suggestions.routes.js";
import { supportRouter } from "./support/support.routes.js";
import { targetJobsRouter } from "./targetJobs/targetJobs.routes.js";
import { usersRouter } from "./users/users.routes.js";

export const PUBLIC_ROUTERS = {
  "/auth": authRouter,
  "/health": healthRouter,
};

/** Every route under these paths requires a session. */
export const PROTECTED_ROUTERS = {
  "/achievements": achievementsRouter,
  "/analysis": analysesRouter,
  "/assessments": assessmentsRouter,
  "/certifications": certificationsRouter,
  "/coach": coachRouter,
  "/courses": coursesRouter,
  "/goals": goalsRouter,
  "/inventory": inventoryRouter,
  "/market": marketRouter,
  "/me": usersRouter,
  "/paths": pathsRouter,
  "/purchases": purchasesRouter,
  "/providers": providersRouter,
  "/resumes": resumesRouter,
  "/roles": rolesRouter,
  "/skills": skillsRouter,
  "/suggestions": suggestionsRouter,
  "/support": supportRouter,
  "/target-jobs": targetJobsRouter,
};
