import { createWordSet } from "./wordSet.js";

/** An unknown term that holds one of these token keys is a comment or a heading, not a skill. */
export const NON_SKILL_WORDS = createWordSet(`
  award bachelor background certificate certification certified competency degree diploma
  experience expertise familiarity highlight interest laude level license licensed master minor
  month proficiency proficient qualification science skill strength study summary year

  additional especially ideally misc miscellaneous preferably

  beginner creative daily driven experienced expert familiar fluent focused friendly hard high
  highly intermediate large minded native outstanding quick self skilled superb superior

  achiever activity advisor analyst area assistant associate attitude communicator company concept
  coordinator department designer developer director duty engineer environment ethic executive
  field framework grader industry influencer intern issue language leader learner library manager
  member mindset need officer organization personality platform player position practice principle
  role satisfaction solution solver specialist startup supervisor task team technology thinker
  time tool work worker

  adobe amazon apache apple apr april aug august city club college dec december feb february gmbh
  google hospital ibm inc internet jan january jul july jun june llc ltd mac mar march microsoft
  ms nov november oct october pc present school sep sept september state university`);
