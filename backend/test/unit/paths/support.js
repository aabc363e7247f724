import { analyseGap } from "@stepwell/rules/analysis.js";
import { DEFAULT_SCHEDULE } from "@stepwell/rules/paths.js";
import { DEFAULT_COURSE_PREFERENCES } from "@stepwell/rules/schemas/courses.js";
import { listCourseNeeds, listGaps } from "../../../src/modules/paths/planner/gaps.js";
import { buildJobProfile } from "../../../src/modules/paths/planner/jobProfile.js";
import { planPath } from "../../../src/modules/paths/planner/planPath.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

export const taxonomy = loadTaxonomy();

export function buildCourse(title, skillIds, fields) {
  const defaults = { kind: "course", level: "beginner", hours: 20, pricing: "free", cost: 0 };
  return { id: title, title, skillIds, matchScore: 0, ...defaults, ...fields };
}

/**
 * Plans a path for a job whose must-haves are `skills`, each an id or a list of alternative ids.
 * `catalog` stands in for the catalog's queries.
 */
export function planFor({
  title = "Specialist",
  skills,
  catalog = [],
  levels = {},
  credentials = [],
  heldIds = [],
  preferences,
}) {
  const toSkill = (skillId) => ({ skillId, name: taxonomy.skills.get(skillId)?.name ?? skillId });
  const requirements = skills.map((ids) => ({
    anyOf: [ids].flat().map(toSkill),
    importance: 3,
    minLevel: 75,
  }));
  const { items } = analyseGap({ requirements, levels });
  const job = buildJobProfile({ title, items }, taxonomy);
  const gaps = listGaps(items, job, taxonomy);
  const candidateEntries = listCourseNeeds({ gaps, levels, taxonomy }).map(({ skillId }) => [
    skillId,
    catalog.filter((course) => course.skillIds.includes(skillId)),
  ]);
  const plan = planPath({
    gaps,
    job,
    levels,
    credentials,
    candidates: new Map(candidateEntries),
    credentialCourses: catalog.filter((course) => course.certificationId),
    heldCertificationIds: new Set(heldIds),
    preferences: { ...DEFAULT_COURSE_PREFERENCES, ...preferences },
    schedule: DEFAULT_SCHEDULE,
    keptSteps: [],
    taxonomy,
  });
  return { ...plan, catalogTitles: plan.steps.flatMap((step) => step.course?.title ?? []) };
}
