import { ApiError } from "../../apiError.js";
import { requireLanguageModel } from "../../services/languageModel.js";
import { fitInput } from "../../services/promptFitting.js";
import * as analyses from "../analyses/analyses.service.js";
import * as inventory from "../inventory/inventory.service.js";
import * as resumes from "../resumes/resumes.service.js";
import * as model from "./coach.model.js";
import { resumeRewritePrompt } from "./coach.prompts.js";
import { selectTruthfulSuggestions } from "./rewriteVerification.js";

const MIN_LOWER_CASE_WORD_COUNT = 3;
const MAX_LINE_LENGTH = 500;

function describeRewrite(encryption, { analysisId, suggestionsEncrypted, createdAt }) {
  return { analysisId, suggestions: encryption.decryptJson(suggestionsEncrypted), createdAt };
}

/** Tells prose from headings, contact details and rows of titles and dates. */
function isProseLine(line) {
  const lowerCaseWordCount = line.match(/ \p{Ll}/gu)?.length ?? 0;
  return (
    lowerCaseWordCount >= MIN_LOWER_CASE_WORD_COUNT &&
    line.length <= MAX_LINE_LENGTH &&
    !/[\t@]/.test(line)
  );
}

/** Resolves to `{ before, after }` pairs. The model names a line by number, so `before` is exact. */
async function requestSuggestions(languageModel, analysis, resumeText) {
  const lines = [...new Set(resumeText.split("\n").filter(isProseLine))];
  if (lines.length === 0) {
    const message = "Your resume has no sentences to rewrite. Describe your work in a few first.";
    throw new ApiError(422, "nothing_to_rewrite", message);
  }
  const input = fitInput(languageModel, resumeRewritePrompt, {
    jobTitle: analysis.title,
    // Of "Tableau or Power BI", only the one that the user has is named.
    matchingSkills: analysis.items
      .filter(({ level }) => level > 0)
      .map(({ anyOf, skillId }) => anyOf.find((option) => option.skillId === skillId).name),
    lines: lines.map((text, index) => ({ line: index + 1, text })),
  });
  const { suggestions } = await languageModel.generateReply(resumeRewritePrompt, input);
  return lines.flatMap((before, index) => {
    const after = suggestions.find(({ line }) => line === index + 1)?.after;
    return after && after !== before ? { before, after } : [];
  });
}

export async function listRewrites({ database, encryption }, userId) {
  const rewrites = await model.listRewrites(database, userId);
  return rewrites.map((rewrite) => describeRewrite(encryption, rewrite));
}

/** Rewrites lines of an analysis's resume for its job, replacing any earlier suggestions for it. */
export async function createRewrite(context, user, analysisId) {
  const { database, encryption, taxonomy, clock } = context;
  const analysis = await analyses.getAnalysis(context, user, analysisId);
  const languageModel = requireLanguageModel(context);
  const { resumeId, employer, items } = analysis;
  if (!resumeId) throw new ApiError(409, "resume_required", "Add your resume first.");

  const [resumeText, skills] = await Promise.all([
    resumes.getResumeText(context, user.id, resumeId),
    inventory.listEntries(context, user.id),
  ]);
  const candidates = await requestSuggestions(languageModel, analysis, resumeText);
  const requiredSkillNames = items.flatMap(({ anyOf }) => anyOf.map(({ name }) => name));
  const suggestions = selectTruthfulSuggestions(candidates, {
    record: { resumeText, skills: skills.filter(({ level }) => level > 0) },
    jobTerms: [employer, ...requiredSkillNames].filter(Boolean),
    taxonomy,
  });
  if (suggestions.length === 0) {
    const message = "We found no rewrite that stays true to your resume. Please try again.";
    throw new ApiError(422, "no_suggestions", message);
  }

  const rewrite = await model.upsertRewrite(database, {
    userId: user.id,
    resumeId,
    analysisId,
    suggestionsEncrypted: encryption.encryptJson(suggestions),
    createdAt: clock.now(),
  });
  return describeRewrite(encryption, rewrite);
}
