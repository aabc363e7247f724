import { measureTrajectory } from "@stepwell/rules/trajectories.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { formatUtcDate } from "../../localDates.js";
import { isGrounded } from "../../services/grounding.js";
import { requireLanguageModel } from "../../services/languageModel.js";
import { ModelError } from "../../services/modelError.js";
import { fitInput } from "../../services/promptFitting.js";
import * as inventory from "../inventory/inventory.service.js";
import * as market from "../market/market.service.js";
import * as resumes from "../resumes/resumes.service.js";
import * as model from "./goals.model.js";
import { trajectoriesPrompt } from "./goals.prompts.js";
import { getGoal } from "./goals.service.js";
import { getTitleRank, listNeighbouringRoles } from "./roleLadder.js";

const getCurrentTitle = (roles) => roles[0]?.title ?? "";

async function buildPromptInput(context, userId, targetRole) {
  const [profile, skills] = await Promise.all([
    resumes.findSavedProfile(context, userId),
    inventory.listEntries(context, userId),
  ]);
  if (!profile) {
    throw new ApiError(
      409,
      "resume_required",
      "Add your resume first, so we know where you start.",
    );
  }
  const { roles, education } = resumes.summarizeProfile(profile);
  return {
    today: formatUtcDate(context.clock.now()),
    targetRole,
    neighbouringRoles: listNeighbouringRoles(getCurrentTitle(roles), targetRole, context.taxonomy),
    // Employers and schools are left out, so that the stored reasons can't quote them.
    roles: roles.map(({ title, start, end }) => ({ title, start, end })),
    education: education.map(({ degree, year, inProgress }) => ({ degree, year, inProgress })),
    skills: skills.map(({ name, level }) => `${name} ${level}/100`),
  };
}

/** Keeps the predictions that end at `targetRole`, repeat no role and differ from those before. */
function selectValidPredictions(predictions, targetRole) {
  const roleLists = predictions.map(({ steps }) => steps.map((step) => step.role));
  const keys = roleLists.map((roles) => JSON.stringify(roles));
  return predictions.filter((_prediction, index) => {
    const roles = roleLists[index];
    const isDistinct = keys.indexOf(keys[index]) === index;
    return isDistinct && roles.at(-1) === targetRole && new Set(roles).size === roles.length;
  });
}

function replaceTrajectories(context, userId, goal, trajectories) {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const { targetRole } = requireRecord(await model.lockGoal(database, userId, goal.id), "goal");
    if (targetRole !== goal.targetRole) {
      throw new ApiError(409, "goal_changed", "This goal's role just changed. Please try again.");
    }
    const sharedColumns = { userId, goalId: goal.id, createdAt: clock.now() };
    await model.deleteTrajectories(database, goal.id);
    await model.insertTrajectories(
      database,
      trajectories.map((trajectory) => ({ ...trajectory, ...sharedColumns })),
    );
    return getGoal(transaction, userId, goal.id);
  });
}

/** The model proposes the steps; totals and benchmarks are computed here. Returns the goal. */
export async function predictTrajectories(context, userId, goalId) {
  const { taxonomy, encryption } = context;
  const goal = await getGoal(context, userId, goalId);
  const languageModel = requireLanguageModel(context);
  const input = await buildPromptInput(context, userId, goal.targetRole);
  const reply = await languageModel.generateReply(
    trajectoriesPrompt,
    fitInput(languageModel, trajectoriesPrompt, input),
  );
  const predictions = selectValidPredictions(reply.trajectories, goal.targetRole);
  if (predictions.length === 0) throw new ModelError("malformed");

  const mediansByRank = await market.getPromotionMedians(context);
  const startRank = getTitleRank(getCurrentTitle(input.roles), taxonomy);
  const trajectories = predictions.map(({ steps, likelihood, reason }) => {
    const moves = steps.map(({ role, years }) => ({
      role,
      rank: getTitleRank(role, taxonomy),
      years: Number(years.toFixed(1)),
    }));
    return {
      ...measureTrajectory(moves, startRank, mediansByRank),
      likelihood,
      // The reason can quote the resume's titles and degrees.
      reasonEncrypted: encryption.encryptJson(isGrounded(reason, goal.targetRole) ? reason : null),
    };
  });
  return replaceTrajectories(context, userId, goal, trajectories);
}
