import { createWordSet } from "../../skills/wordSet.js";
import { compilePhrases, compilePrefixes, parseList } from "../../phrasePatterns.js";

/**
 * Section kinds in order of precedence: "Preferred qualifications" is `preferred`, and "Physical
 * requirements" is `excluded`. An idiom starts a heading; a keyword can stand anywhere in one.
 */
const SECTION_PHRASES = [
  {
    kind: "excluded",
    idioms: `
      what we offer, we offer, we provide, we also offer, proud to offer, what we can offer,
      what we provide, what's in it, what is in it, what's on offer, what you'll get,
      what you get, what you will get, what you'll gain, what you will gain, what you'll learn,
      what you will learn, what you'll love, what you'll receive, what you can expect,
      here's what you can expect, in return, how to apply, to apply, how we hire,
      how we take care, how you'll grow, apply now, apply for, ready to apply, what's next,
      next steps, similar jobs, related jobs, more jobs, recommended jobs, people also viewed,
      this role isn't, this role is not, this is not for, this isn't for, this job is not,
      you're not a, you are not a, you may not, you might not, you may struggle,
      you're unlikely, why you shouldn't, why this might not, what you won't,
      what this role is not, who you are not, about the interview, about your application,
      what we're not, what we are not, this role may not, you probably shouldn't, don't apply,
      please don't, what we can bring, benefits you, us benefits, growth opportunities,
      when you join`,
    keywords: `
      benefit*, perks, compensation, rewards, remuneration, package, offer, equal opportunity,
      equal opportunities, equal employment, eeo, eeoc, eoe, diversity, inclusion,
      accommodation*, privacy notice, privacy policy, disclaimer*, disclosures, notice*,
      interview, interviews, hiring process, recruitment process, application process,
      selection process, typical process, the process, application instructions, applying,
      physical, working conditions, work environment, work authorization, citizenship, visa,
      sponsorship, itar, e verify, background check, time off, contact information`,
  },
  { kind: "unknown", keywords: "salary, pay, wage*" },
  {
    kind: "preferred",
    idioms: `
      nice to have*, good to have*, great to have, bonus point*, bonus if, extra credit,
      extra point*, brownie points, even better, it's a plus, it is a plus, it's a bonus,
      a plus, it would be great, it'd be great, it would be nice, it'd be nice, it would be a,
      would be nice, what sets you apart, what will set you apart, what would set you apart,
      ways to stand out, what will make you stand out, what makes you stand out,
      what would make you stand out, you'll stand out, you will stand out, how to stand out,
      stand out, we also value, we'd love it, we prefer, we'll be most excited,
      you might also have, you may also have, ideally you, icing on the cake, cherry on top,
      added bonus, what will make us love you, set yourself apart, while not required,
      not required but, strong candidates may also, extra signal, you could also,
      beyond the basics, ideal but not, valued but not, helpful but not, useful but not,
      ideally you'd, ideally you'll, ideally you've, ideally you're, helpful to have,
      would be a plus, will be a plus, would be great, what gives you an edge,
      what will give you an edge, ideal qualifications (but not`,
    keywords: `
      preferred, preferable, preferences, desired, desirable, bonus, bonuses, plus, pluses, plusses,
      nice to have*, optional, advantageous, assets, not required, additional considerations`,
  },
  {
    kind: "tools",
    idioms: `
      tools you'll, tools you will, tools we use, technologies we use, technologies you'll,
      technology we use, tech we use, what we use, our tech, our stack`,
    keywords: "stack, technical environment",
  },
  {
    kind: "required",
    idioms: `
      what you'll need, what you will need, what you need, you'll need, you will need,
      what you'll bring, what you will bring, what you bring, you bring, you'll bring,
      you will bring, what you have, what you'll have, what you should, what you offer,
      what you know, you have, you'll have, you will have, you should, you must, you are,
      you're a, who you are, about you, what we're looking for, what we are looking for,
      who we're looking for, who we are looking for, what are we looking for,
      who are we looking for, what i'm looking for, what we look for, we look for, what we need,
      what we require, we require, what we expect, what we ask, what it takes, what you've done,
      what you're good at, what makes you, you might be, you may be, you could be, you'll be a,
      you will be a, you'll thrive, you will thrive, you might thrive, this role is for you,
      this is for you, this role will be a, we think you, sound like you, is this you,
      we'd love to hear from you if, the ideal candidate, ideal candidate*, our ideal,
      the right candidate, the successful candidate, to be successful, to succeed, to qualify,
      how to be successful, what will help you, skills you, experience you,
      person specification, you belong here if, we're looking for, we are looking for,
      who should apply, you need, you likely have, you also have, what we'd love to see,
      what we'd like, what we're searching for, what makes a good, an ideal candidate,
      successful candidates`,
    keywords: `
      requirement*, required, qualification*, must have*, prerequisites, criteria, essentials`,
  },
  {
    kind: "duties",
    idioms: `
      what you'll do, what you will do, what you do, what will you do, what you'll be,
      what you will be, what will you be, what you'll actually do, what you'll own,
      what you will own, what you'll work on, what you will work on, what you'll build,
      what you'll achieve, what you'll accomplish, in this role, you will, you'll, your mission,
      your impact, your day, your first, the impact you, how you'll contribute,
      how you will contribute, how you'll make, how you will make, a day in the life,
      a typical day, day to day, what success looks like, projects you'll,
      what does this role involve, what the job involves, scope of work, what to expect,
      things you'll do, example projects, sample projects, how success, key outcomes, first 30,
      first 60, first 90, first month, within 30, within 90`,
    keywords:
      "responsibilit*, duties, functions, tasks, accountabilities, activities, deliverables",
  },
  {
    kind: "required",
    // These also title the parts of a `preferred` section, whose importance they then keep.
    isSubordinate: true,
    keywords: `
      skill*, experience, education, knowledge, abilities, competencies, certification*, licen*,
      credentials, background, expertise, attributes, qualities, traits, profile, essential,
      languages`,
  },
  {
    kind: "summary",
    idioms: `
      about the role, about this role, about the job, about this job, about the position,
      about this position, about the opportunity, about the internship, about the team and,
      why this role, why we need you`,
  },
  {
    kind: "company",
    idioms: `
      about, more about, a little about, a bit about, who we are, who are we, what we do,
      what we're building, what we are building, what we value, what we believe, how we work,
      why, life at, working at, working with us, work with us, join us, join our,
      meet the team, meet our, meet your, our,
      what sets us apart, who you'll work with, who you will work with, reasons to join`,
    keywords: "company, culture, values, mission, the team",
  },
  {
    // One-line details, after which a posting often goes on without a new heading.
    kind: "unknown",
    keywords:
      "location*, schedule, hours, shift*, additional information, other information, notes",
  },
  {
    kind: "summary",
    keywords: "summary, overview, description, purpose, role, position, job, opportunity, scope",
  },
];

export const SECTION_PATTERNS = SECTION_PHRASES.map(({ idioms, keywords, ...section }) => ({
  ...section,
  idiom: idioms && compilePrefixes(idioms),
  keyword: keywords && compilePhrases(keywords),
}));

export const HEADING_KEYWORDS = compilePhrases(
  SECTION_PHRASES.map(({ keywords }) => keywords).join(","),
  "g",
);

/** Words that can accompany a keyword in a line that is nothing but a heading. */
export const HEADING_MODIFIERS = createWordSet(`
  a an the and or of for to in at as s your our this we you if have are but not will may include
  includes including limited follows key core main major primary principal general basic minimum
  additional other specific special mandatory technical professional personal soft hard work
  working educational relevant ideal candidate daily typical examples information details
  statement range level demands employee employer employment total equity training certificates
  registrations language tech necessary needed highly points success glance type rate
  transparency process stages steps policy philosophy offered`);

/** The words that a heading can start with. */
export const HEADING_START = compilePrefixes(
  SECTION_PHRASES.flatMap(({ idioms = "", keywords = "" }) => parseList(`${idioms}, ${keywords}`))
    .map((phrase) => phrase.split(" ")[0])
    .concat([...HEADING_MODIFIERS])
    .join(","),
);
