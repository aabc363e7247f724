import { achievementRoutes } from "../screens/achievements/routes";
import { analysisRoutes } from "../screens/analysis/routes";
import { assessmentRoutes } from "../screens/assessments/routes";
import { certificationRoutes } from "../screens/certifications/routes";
import { coachRoutes } from "../screens/coach/routes";
import { courseRoutes } from "../screens/courses/routes";
import { goalRoutes } from "../screens/goals/routes";
import { introRoutes } from "../screens/intro/routes";
import { resumeRoutes } from "../screens/resumes/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { signInRoutes } from "../screens/signIn/routes";
import { targetJobRoutes } from "../screens/targetJob/routes";
import { tourRoutes } from "../screens/tour/routes";
import { trendRoutes } from "../screens/trends/routes";

// A route is `{ name, path, component, options? }`. Each feature lists its own in
// screens/<feature>/routes.js.

/** The first route is where a signed-out user starts. */
export const SIGNED_OUT_ROUTES = [...signInRoutes];

/** These replace SIGNED_OUT_ROUTES until the tour has been finished or skipped. */
export const FIRST_RUN_ROUTES = [...introRoutes, ...SIGNED_OUT_ROUTES];

/** These open on top of the tabs. */
export const SIGNED_IN_ROUTES = [
  // One line for each feature, in alphabetical order.
  ...achievementRoutes,
  ...analysisRoutes,
  ...assessmentRoutes,
  ...certificationRoutes,
  ...coachRoutes,
  ...courseRoutes,
  ...goalRoutes,
  ...resumeRoutes,
  ...settingsRoutes,
  ...targetJobRoutes,
  ...tourRoutes,
  ...trendRoutes,
];
