const SUGGESTION_COUNT = 3;
const STRONGER_VERBS = new Map([
  ["Write", "Develop"],
  ["Built", "Designed"],
  ["Kept", "Maintained"],
  ["Showed", "Taught"],
  ["Prepare", "Produce"],
  ["Provide", "Deliver"],
]);

function replaceFirstVerb(text) {
  return text.replace(/^\w+/, (verb) => STRONGER_VERBS.get(verb) ?? verb);
}

export function buildReply({ lines }) {
  const changeableLines = lines.filter(({ text }) => replaceFirstVerb(text) !== text);
  const suggestions = [...new Set([...changeableLines, ...lines])]
    .slice(0, SUGGESTION_COUNT)
    .map(({ line, text }) => ({ line, after: `${replaceFirstVerb(text)} (sample wording)` }));
  return { suggestions };
}
