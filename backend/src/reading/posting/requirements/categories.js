import { getImpliedSkillIds } from "../../skills/taxonomy.js";

const SPECIFICATION =
  /^(?: [\w-]+){0,2},? ?(?:[(:–-]|in |with |including |especially |specifically |particularly )/i;
const MAX_SPECIFICATION_GAP = 45;
const MIN_SUITE_PART_COUNT = 2;

/**
 * Folds a category into the members that the statement goes on to name, since "programming skills
 * in Go and Python" and "Microsoft Office (Word, Excel)" each ask for two things, not three.
 *
 * @param candidates the candidates of the statement with `text`
 */
export function foldCategories(candidates, text, taxonomy) {
  return candidates.filter((candidate) => {
    const members = findMembers(candidate, candidates, text, taxonomy);
    for (const { options } of members) options[0].matched.push(...candidate.options[0].matched);
    return members.length === 0;
  });
}

function findMembers({ options, range, importance }, candidates, text, taxonomy) {
  const [{ skill: category }] = options;
  const following = text.slice(range.end, range.end + MAX_SPECIFICATION_GAP);
  if (!category || options.length > 1 || !SPECIFICATION.test(following)) return [];

  const isSuite = category.type === "tool";
  const isMember = ({ skill }) =>
    skill?.type === "tool" &&
    (isSuite
      ? category.implies.includes(skill.id)
      : getImpliedSkillIds(skill.id, taxonomy).includes(category.id));
  const members = candidates.filter(
    (other) =>
      other.range.start >= range.end &&
      other.importance === importance &&
      other.options.some(isMember),
  );
  return !isSuite || members.length >= MIN_SUITE_PART_COUNT ? members : [];
}
