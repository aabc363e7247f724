import { joinNames } from "@stepwell/rules/text.js";

const MAX_NAMED_GAP_COUNT = 2;

export function buildReply({ roles, target, targetGaps, goals, pathStepsToDo }) {
  const gapNames = targetGaps.slice(0, MAX_NAMED_GAP_COUNT).map(({ skill }) => `**${skill}**`);
  const points = [
    roles.length > 0 && `Your latest role is **${roles[0].title}**.`,
    target && `You are ${target.readinessPercent}% ready for **${target.job}**.`,
    gapNames.length > 0 && `Work on ${joinNames(gapNames, "and")}.`,
    goals.length > 0 && `Your goal is **${goals[0].targetRole}**.`,
    pathStepsToDo.length > 0 && `Your next step is **${pathStepsToDo[0]}**.`,
  ].filter(Boolean);
  const body = points.map((point) => `- ${point}`).join("\n") || "Add your resume to begin.";
  return { reply: `**Sample reply**, built from your record.\n\n${body}` };
}
