import { findSkillMentions } from "../mentions.js";
import { Separator, tokenizeText } from "../tokens.js";
import { computePairMarginals, Label, sumOutPreviousLabel } from "./crf.js";
import { extractFeatures } from "./features.js";
import { getShippedModel } from "./modelFile.js";

const MIN_TOKEN_PROBABILITY = 0.3;
const MIN_BEGIN_PROBABILITY = 0.34;
const MIN_SPAN_PROBABILITY = 0.38;

/**
 * Estimates for each token the probability that it is part of a skill (`skill`), and that it is a
 * skill's first token (`begin`).
 */
export function tagTokens(tokens, mentions, taxonomy, model = getShippedModel()) {
  return computePairMarginals(model, extractFeatures(tokens, mentions, taxonomy))
    .map(sumOutPreviousLabel)
    .map((marginals) => ({ skill: 1 - marginals[Label.OUTSIDE], begin: marginals[Label.BEGIN] }));
}

/**
 * Finds every skill or personal quality in a line of `text`, whether or not the taxonomy has it.
 *
 * @param {Map} [model] defaults to the shipped model
 * @returns {{ start: number, end: number, probability: number }[]}
 */
export function findSkillSpans(text, taxonomy, model) {
  const tokens = tokenizeText(text);
  const [mentions] = findSkillMentions([{ text }], taxonomy);
  const spans = [];
  let openSpan = null;
  for (const [index, { skill, begin }] of tagTokens(tokens, mentions, taxonomy, model).entries()) {
    const { start, end, separator } = tokens[index];
    if (skill < MIN_TOKEN_PROBABILITY) {
      openSpan = null;
    } else if (!openSpan || separator === Separator.BREAK || begin >= MIN_BEGIN_PROBABILITY) {
      openSpan = { start, end, probability: skill };
      spans.push(openSpan);
    } else {
      openSpan.end = end;
      openSpan.probability = Math.max(openSpan.probability, skill);
    }
  }
  return spans.filter((span) => span.probability >= MIN_SPAN_PROBABILITY);
}
