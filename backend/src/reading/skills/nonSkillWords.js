import { createWordSet } from "./wordSet.js";

/** An unknown term that holds one of these token keys is a comment or a heading, not a skill. */
export const NON_SKILL_WORDS = createWordSet(`
  skill experience knowledge ability proficiency proficient expertise familiarity understanding
  background competency qualification highlight summary strength interest year month level degree
  bachelor master diploma certification certificate certified license licensed award gpa ged phd mba
  science study major minor laude

  etc other similar related equivalent comparable relevant various multiple several many more
  additional general miscellaneous misc plus preferred required ideally preferably especially both

  excellent strong good great solid deep proven effective exceptional outstanding superior superb
  extensive advanced intermediate beginner basic expert fluent native skilled experienced familiar
  high highly fast quick hard self well new modern best complex large key daily successful positive
  oriented driven focused minded friendly professional personal creative innovative

  attitude mindset ethic personality learner thinker player worker leader solver communicator
  manager specialist engineer analyst assistant director officer developer coordinator intern
  company team department environment industry field area role position tool technology platform
  framework library language practice concept principle activity task duty issue need solution
  work time satisfaction senior executive advisor supervisor associate organization startup

  inc llc ltd gmbh hospital club university college school city state usa uk eu emea apac latam europe
  microsoft ms google adobe apple amazon apache ibm internet pc mac
  january february march april june july august september october november december present
  jan feb mar apr jun jul aug sep sept oct nov dec`);
