import * as plans from "../modules/plans/plans.service.js";

/** Answers 402 to a free user. `feature` is a key of `PLAN_LIMIT_MESSAGES`. */
export function requirePremium(feature) {
  return (request, _response, next) => {
    plans.assertPremium(request.user, feature);
    next();
  };
}
