import { matchRole } from "../../../reading/skills/roles.js";

/** Fields whose skills belong to any job. */
export const SHARED_FIELDS = ["general", "management", "administration"];

const CENTRALITY = { roleSkill: 2, mainField: 1.5, other: 1, peripheral: 0.5 };

function listFields(skillIds, taxonomy) {
  return skillIds.flatMap((skillId) => taxonomy.skills.get(skillId)?.field ?? []);
}

const countOccurrences = (values, value) => values.filter((other) => other === value).length;

/**
 * Returns `{ skillIds, roleId, mainField }` for an analysis's job. `skillIds` is everything that it
 * asks for, gap or not.
 */
export function buildJobProfile({ title, items }, taxonomy) {
  const role = matchRole(title, taxonomy);
  const skillIds = items.flatMap((item) => item.anyOf.map((skill) => skill.skillId));
  const fields = listFields(skillIds, taxonomy);
  const [mostFrequentField = null] = fields.toSorted(
    (first, second) => countOccurrences(fields, second) - countOccurrences(fields, first),
  );
  // A title such as "Director" says less about the field than the skills do.
  const mainField = role && !SHARED_FIELDS.includes(role.field) ? role.field : mostFrequentField;
  return { skillIds, roleId: role?.id ?? null, mainField };
}

export function listJobFields(job, taxonomy) {
  return [...SHARED_FIELDS, ...listFields(job.skillIds, taxonomy)];
}

/** A skill outside the taxonomy, or the job's only one from some other field, weighs least. */
export function getCentrality(skillId, job, taxonomy) {
  const { coreSkills = [], typicalSkills = [] } = taxonomy.roles.get(job.roleId) ?? {};
  if ([...coreSkills, ...typicalSkills].includes(skillId)) return CENTRALITY.roleSkill;

  const field = taxonomy.skills.get(skillId)?.field;
  if (field === job.mainField) return CENTRALITY.mainField;
  const isPeripheral = countOccurrences(listJobFields(job, taxonomy), field) <= 1;
  return isPeripheral ? CENTRALITY.peripheral : CENTRALITY.other;
}
