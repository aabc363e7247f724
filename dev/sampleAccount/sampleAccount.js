// Two months in the account of a fictional reporting analyst who wants to be a data analyst.
import fs from "node:fs";
import { LEVELS } from "@stepwell/rules/levels.js";
import * as analyses from "../../backend/src/modules/analyses/analyses.service.js";
import * as coach from "../../backend/src/modules/coach/coach.service.js";
import * as inventory from "../../backend/src/modules/inventory/inventory.service.js";
import * as pathPlanning from "../../backend/src/modules/paths/pathPlanning.service.js";
import * as users from "../../backend/src/modules/users/users.service.js";
import { readSample } from "../samples/samples.js";
import { backdateContext, createSeedingContext } from "./seedingContext.js";
import * as actions from "./userActions.js";

const PROFILE = { displayName: "Alex", region: "US-OH", tourDone: true };
const CERTIFICATION = {
  name: "Microsoft Office Specialist: Excel",
  issuer: "Microsoft",
  skillIds: ["excel"],
};
const ASSESSMENT = { skillId: "sql", correctCount: 9 };
const GOALS = [
  {
    title: "Move into analytics",
    targetRole: "Data Analyst",
    notes: "Apply once the portfolio project is done.",
    monthCount: 8,
  },
  { title: "Lead a small team", targetRole: "Analytics Manager", monthCount: 60 },
];

function readPostingText(name) {
  return fs.readFileSync(new URL(`postings/${name}.txt`, import.meta.url), "utf8");
}

/** Returns the analysis that is the user's target. */
async function addAnalyses(context, user) {
  const resume = { fileName: "Alex Sample resume.txt", text: readSample("resumes", "analyst") };
  const resumeId = await actions.saveResume(backdateContext(context, 60), user, resume);
  const analysePosting = (daysAgo, text) =>
    actions.analysePosting(backdateContext(context, daysAgo), user, { resumeId, text });

  await analysePosting(60, readPostingText("analytics-engineer"));
  await analysePosting(58, readPostingText("business-intelligence-analyst"));
  return analysePosting(55, readSample("postings", "data-analyst"));
}

/** Readiness history gains a point when an analysis is read after a level has changed. */
function recordReadiness(context, user) {
  return analyses.listAnalyses(context, user);
}

async function raiseLevel(context, user, skillId, level) {
  await inventory.setManualLevels(context, user.id, [{ skillId, level }]);
  await recordReadiness(context, user);
}

async function addLearningHistory(context, user, analysisId) {
  const path = await pathPlanning.buildPath(backdateContext(context, 54), user, { analysisId });
  await actions.addCertification(backdateContext(context, 45), user, CERTIFICATION);
  await actions.completeStep(backdateContext(context, 30), user, path, 0);
  await raiseLevel(backdateContext(context, 30), user, "power-bi", LEVELS.basic);
  await raiseLevel(backdateContext(context, 12), user, "statistics", LEVELS.working);

  // The last three days make the streak.
  await actions.completeStep(backdateContext(context, 2), user, path, 1);
  await actions.completeAssessment(backdateContext(context, 1), user, ASSESSMENT);
  await recordReadiness(backdateContext(context, 1), user);
  await actions.completeStep(context, user, path, 2);
}

/** Creates the premium account `email` through the real services, and returns its user. */
export async function createSampleAccount(backendContext, email) {
  const context = createSeedingContext(backendContext);
  const user = await actions.createPremiumUser(backdateContext(context, 60), email);
  const askCoach = (daysAgo, text) =>
    coach.sendMessage(backdateContext(context, daysAgo), user, { text });

  await users.updateUser(context, user, PROFILE);
  const target = await addAnalyses(context, user);
  for (const goal of GOALS) await actions.addGoal(backdateContext(context, 55), user, goal);
  await askCoach(55, "How far am I from the job at Example Health?");
  await addLearningHistory(context, user, target.id);
  await askCoach(0, "I've finished three steps. What should I do next?");
  await actions.markBadgesSeen(context, user);
  return user;
}
