/** @param {[isPresent: boolean, weight: number][]} signals */
export function sumSignals(signals) {
  return signals.reduce((sum, [isPresent, weight]) => (isPresent ? sum + weight : sum), 0);
}
