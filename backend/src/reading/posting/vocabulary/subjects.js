import { createWordSet } from "../../skills/wordSet.js";

/** Nouns that end the name of something one can learn. */
export const DISCIPLINE_NOUNS = createWordSet(`
  accounting adjustment administration algorithms analysis analytics architecture architectures
  assembly assessment auditing automation billing calibration care codes coding compliance
  control coordination design detection development engineering estimation evaluation
  fabrication financing forecasting inspection installation integration interaction law
  litigation maintenance management marketing modeling modelling monitoring optimization
  planning processing programming protocols repair reporting research security simulation
  surgery testing theory therapy tracking treatment tuning underwriting validation welding`);

/** Nouns, in the singular, that end a phrase without making it a subject: "financial systems". */
export const GENERIC_NOUNS = createWordSet(`
  ai app application approach benefit capability card child copy course culture data element
  facility flow format function guideline home information lab market matter media metric model
  operation policy portal procedure process program requirement responsibility result room scene
  service software standard strategy structure system template tooling volume workflow`);

/** Words that make a phrase too general, or a matter of character, to be a row of the chart. */
export const VAGUE_WORDS = createWordSet(`
  ability advanced applicable appropriate associated basic best both broad common complex core
  current deep demonstrated different direct effective emerging end equivalent excellent
  existing experience extensive fast full general good great hands high industry internal key
  knowledge large latest least local major modern more multiple new no one other overall
  personal plus practical preferred previous prior professional proper proven recent related
  relevant required several significant similar skills solid standard state strong successful
  technical technology terminology methodology complete detailed federal county digital
  strategic additional substantial progressive progressively varied directly etc goals options
  builder first senior understanding various work working year years`);

/** Proper names that follow "experience in" without being skills. */
export const NON_SKILL_NAMES = createWordSet(`
  africa america american americas apac asia asian australia australian canada canadian dach
  emea eu europe european faang france germany india indian japan latam london mena nyc smb smbs
  sme smes uk us usa`);

/** Words that say where or for whom the experience was, or that make it the customer's. */
export const SETTING_WORDS = createWordSet(`
  business candidate client company customer developer domain employee enterprise environment
  exceptional facing field firm founder growth guest house internship life management member
  office overall paced patient positive product project seamless sector setting stage startup
  team user volunteer world`);
