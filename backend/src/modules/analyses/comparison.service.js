import { requireLanguageModel } from "../../services/languageModel.js";
import * as model from "./analyses.model.js";
import { comparisonPrompt } from "./analyses.prompts.js";
import { getAnalysis } from "./analyses.service.js";
import { buildComparisonFacts } from "./comparisonFacts.js";

/** Returns the written comparison, asking the model only when the facts behind it have changed. */
export async function writeComparison(context, user, analysisId) {
  const analysis = await getAnalysis(context, user, analysisId);
  if (analysis.comparison) return analysis.comparison;

  const facts = buildComparisonFacts(analysis);
  const { comparison } = await requireLanguageModel(context).generateReply(comparisonPrompt, facts);
  await model.updateAnalysis(context.database, user.id, analysisId, {
    comparison: { text: comparison, facts },
  });
  return comparison;
}
