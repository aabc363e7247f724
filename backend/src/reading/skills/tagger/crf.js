// Inference for a linear-chain conditional random field. A model is a Map from a feature name to
// its weight for each label.

export const Label = { OUTSIDE: 0, BEGIN: 1, INSIDE: 2 };
export const LABELS = Object.values(Label);
/** The feature that holds the weights of the transitions from each label. */
export const TRANSITION_FEATURES = LABELS.map((label) => `transition=${label}`);

function sumOverLabels(getValue) {
  return LABELS.reduce((sum, label) => sum + getValue(label), 0);
}

function buildDistribution(getValue) {
  const values = LABELS.map(getValue);
  const total = sumOverLabels((label) => values[label]);
  return values.map((value) => value / total);
}

function computePotentials(model, features) {
  const scores = LABELS.map(() => 0);
  for (const feature of features) {
    const weights = model.get(feature);
    if (weights) for (const label of LABELS) scores[label] += weights[label];
  }
  return scores.map(Math.exp);
}

/**
 * Runs the forward-backward algorithm.
 *
 * @param {string[][]} tokenFeatures the feature names of each token
 * @returns {number[][][]} for each token, the joint probability of `[previousLabel][label]`
 */
export function computePairMarginals(model, tokenFeatures) {
  const transitions = TRANSITION_FEATURES.map((feature) => computePotentials(model, [feature]));
  const emissions = tokenFeatures.map((features) => computePotentials(model, features));

  // backward[index][label] is proportional to the potential of all tokens from `index` on.
  const backward = new Array(emissions.length);
  for (let index = emissions.length - 1; index >= 0; index -= 1) {
    const following = backward[index + 1];
    backward[index] = buildDistribution(
      (label) =>
        emissions[index][label] *
        (following ? sumOverLabels((next) => transitions[label][next] * following[next]) : 1),
    );
  }

  let previousMarginals = LABELS.map((label) => (label === Label.OUTSIDE ? 1 : 0));
  return backward.map((potentials) => {
    const pairMarginals = LABELS.map((previous) =>
      buildDistribution((label) => transitions[previous][label] * potentials[label]).map(
        (probability) => probability * previousMarginals[previous],
      ),
    );
    previousMarginals = sumOutPreviousLabel(pairMarginals);
    return pairMarginals;
  });
}

/** Reduces one token's pair marginals to the probability of each label. */
export function sumOutPreviousLabel(pairMarginals) {
  return LABELS.map((label) => sumOverLabels((previous) => pairMarginals[previous][label]));
}
