import { findSkillMentions } from "../mentions.js";
import { tokenizeText } from "../tokens.js";
import {
  computePairMarginals,
  Label,
  LABELS,
  sumOutPreviousLabel,
  TRANSITION_FEATURES,
} from "./crf.js";
import { extractFeatures } from "./features.js";

const EPOCH_COUNT = 6;
const LEARNING_RATE = 0.05;
const INITIAL_SQUARED_GRADIENT = 0.1;
const DROPOUT_RATE = 0.3;
const RANDOM_SEED = 1;
const MIN_FEATURE_COUNT = 3;
const MAX_FEATURE_COUNT = 36_000;
const WEIGHT_DECIMALS = 2;

function labelTokens(tokens, spans) {
  const labels = tokens.map(() => Label.OUTSIDE);
  // A span nested in another is labelled last, so that it keeps its own beginning.
  for (const [start, end] of spans.toSorted((first, second) => first[0] - second[0])) {
    const indexes = [...tokens.keys()].filter(
      (index) => tokens[index].start < end && start < tokens[index].end,
    );
    for (const index of indexes) labels[index] = index === indexes[0] ? Label.BEGIN : Label.INSIDE;
  }
  return labels;
}

function createExample({ text, gold }, taxonomy) {
  const tokens = tokenizeText(text);
  const [mentions] = findSkillMentions([{ text }], taxonomy);
  return {
    tokenFeatures: extractFeatures(tokens, mentions, taxonomy),
    labels: labelTokens(tokens, gold),
  };
}

function listFrequentFeatures(examples) {
  const counts = new Map();
  for (const { tokenFeatures } of examples) {
    for (const feature of tokenFeatures.flat()) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts.keys()].filter((feature) => counts.get(feature) >= MIN_FEATURE_COUNT);
}

/** The Park-Miller generator. Math.random takes no seed. */
function createRandomGenerator(seed) {
  const [multiplier, modulus] = [48_271, 2 ** 31 - 1];
  let state = seed;
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}

function shuffleExamples(examples, getRandom) {
  return examples
    .map((example) => ({ example, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ example }) => example);
}

/** Hides features at random, so that the model cannot rely on having seen the word before. */
function applyDropout({ tokenFeatures, labels }, getRandom) {
  const isKept = () => getRandom() >= DROPOUT_RATE;
  return { labels, tokenFeatures: tokenFeatures.map((features) => features.filter(isKept)) };
}

/** At inference every feature is present, so those that were subject to dropout weigh less. */
function rescaleForDropout(model) {
  return new Map(
    [...model].map(([feature, weights]) => {
      const scale = TRANSITION_FEATURES.includes(feature) ? 1 : 1 - DROPOUT_RATE;
      return [feature, weights.map((weight) => weight * scale)];
    }),
  );
}

/** Returns a function that applies one AdaGrad step to a feature's weights in `model`. */
function createOptimizer(model) {
  const squaredGradientSums = new Map(
    [...model.values()].map((weights) => [weights, LABELS.map(() => INITIAL_SQUARED_GRADIENT)]),
  );
  return (feature, gradient) => {
    const weights = model.get(feature);
    if (!weights) return;
    const sums = squaredGradientSums.get(weights);
    for (const label of LABELS) {
      sums[label] += gradient[label] ** 2;
      weights[label] += (LEARNING_RATE * gradient[label]) / Math.sqrt(sums[label]);
    }
  };
}

/** The log-likelihood's gradient: observed minus expected counts. */
function computeGradient(probabilities, observedLabel) {
  return LABELS.map((label) => (label === observedLabel ? 1 : 0) - probabilities[label]);
}

function trainOnExample(model, applyGradient, { tokenFeatures, labels }) {
  for (const [index, pairMarginals] of computePairMarginals(model, tokenFeatures).entries()) {
    const gradient = computeGradient(sumOutPreviousLabel(pairMarginals), labels[index]);
    for (const feature of tokenFeatures[index]) applyGradient(feature, gradient);
    for (const previous of LABELS) {
      const observedLabel =
        previous === (labels[index - 1] ?? Label.OUTSIDE) ? labels[index] : null;
      applyGradient(
        TRANSITION_FEATURES[previous],
        computeGradient(pairMarginals[previous], observedLabel),
      );
    }
  }
}

function pruneModel(model) {
  const getSpread = ([, weights]) => Math.max(...weights) - Math.min(...weights);
  const roundWeight = (weight) => Number(weight.toFixed(WEIGHT_DECIMALS));
  return new Map(
    [...model]
      .sort((first, second) => getSpread(second) - getSpread(first))
      .slice(0, MAX_FEATURE_COUNT)
      .map(([feature, weights]) => [feature, weights.map(roundWeight)]),
  );
}

/**
 * Trains the span tagger. The same input always gives the same model.
 *
 * @param {{ text: string, gold: [start: number, end: number][] }[]} sentences
 */
export function trainModel(sentences, taxonomy) {
  const examples = sentences.map((sentence) => createExample(sentence, taxonomy));
  const features = [...TRANSITION_FEATURES, ...listFrequentFeatures(examples)];
  const model = new Map(features.map((feature) => [feature, LABELS.map(() => 0)]));
  const applyGradient = createOptimizer(model);
  const getRandom = createRandomGenerator(RANDOM_SEED);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const example of shuffleExamples(examples, getRandom)) {
      trainOnExample(model, applyGradient, applyDropout(example, getRandom));
    }
  }
  return pruneModel(rescaleForDropout(model));
}
