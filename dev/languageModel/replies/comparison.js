import { joinNames } from "@stepwell/rules/text.js";

export function buildReply({ jobTitle, strengths, workOnFirst }) {
  const sentences = [
    `Sample comparison for ${jobTitle}.`,
    strengths.length > 0 && `You already bring ${joinNames(strengths, "and")}.`,
    workOnFirst.length > 0 && `Start with ${joinNames(workOnFirst, "and")}.`,
  ];
  return { comparison: sentences.filter(Boolean).join(" ") };
}
