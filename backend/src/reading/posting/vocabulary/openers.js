import { compilePrefixes, parseList } from "../../phrasePatterns.js";

const DUTY_VERBS = parseList(`
  achieve, act, adhere, administer, advise, advocate, analyse, analyze, answer, architect,
  arrange, assemble, assess, assist, attend, audit, automate, build, calculate, carry, champion,
  check, clean, coach, collaborate, collect, communicate, compile, complete, comply, conduct,
  configure, consult, contribute, cook, coordinate, counsel, create, debug, define, deliver,
  deploy, design, determine, develop, diagnose, document, draft, drive, edit, educate, enforce,
  engage, ensure, enter, establish, evaluate, examine, execute, fabricate, facilitate, follow,
  forecast, foster, gather, generate, greet, guide, handle, help, identify, implement, improve,
  inspect, install, instruct, integrate, interpret, investigate, keep, lead, liaise, load,
  maintain, manage, measure, meet, mentor, monitor, negotiate, observe, obtain, operate,
  optimise, optimize, organise, organize, oversee, own, participate, partner, perform, plan,
  prepare, present, prioritize, process, produce, promote, provide, read, receive, recommend,
  reconcile, record, recruit, repair, represent, research, resolve, respond, review, run,
  schedule, sell, serve, set, shape, ship, solve, supervise, support, teach, test, track, train,
  translate, troubleshoot, update, use, utilize, verify, weld, work, write`);

const DUTY_VERB_FORMS = new Set(DUTY_VERBS.flatMap(listVerbForms));

export const NUMBER_WORDS = parseList(`
  zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
  fourteen, fifteen`);

/** Openers that make a line a requirement under any heading. */
const EXPLICIT_OPENERS = `
  must, experience with, experience in, experience as, experience using, experience of,
  experienced in, experienced with, previous experience, prior experience, knowledge of,
  working knowledge, proficien*, familiar*, fluen*, expertise, skilled, background in,
  understanding of, proven, demonstrated, demonstrable, bachelor*, master's, associate's degree,
  subject matter expert*,
  degree in, high school, valid, licensed, certified, certification in, graduate of`;

/** Openers that benefits use too: "Excellent health cover", "Ability to work from home". */
const WEAK_OPENERS = `
  ability, able, experience, experienced, knowledge, strong, excellent, solid, deep, good,
  exceptional, outstanding, superior, extensive, thorough, advanced, basic, intermediate,
  expert, hands on, exposure, comfort*, competen*, minimum, at least, previous, prior, current,
  active, possess*, require*, prefer*, willing*, bilingual, track record, mastery, capable,
  attention to, detail oriented, highly, completion of, a strong, a solid, a deep, a good,
  a proven, a minimum, a degree, a bachelor*, a valid, an understanding`;

export const EXPLICIT_REQUIREMENT_OPENER = compilePrefixes(EXPLICIT_OPENERS);
export const REQUIREMENT_OPENER = compilePrefixes(`${EXPLICIT_OPENERS}, ${WEAK_OPENERS}`);

/** Whether a text starts like a duty: "Prepare reports", "Accurately prepares reports". */
export function startsWithDutyVerb(text) {
  const verb = /^(?:[a-z]{3,20}ly )?([a-z]{3,20})\b/i.exec(text)?.[1];
  return isDutyVerb(verb ?? "");
}

/** Whether a text starts like a line of requirements or duties. */
export function startsListItem(text) {
  return REQUIREMENT_OPENER.test(text) || startsWithDutyVerb(text);
}

export function isDutyVerb(word) {
  return DUTY_VERB_FORMS.has(word.toLowerCase());
}

// Over-generates ("planing" beside "planning"), which is harmless for a lookup.
function listVerbForms(verb) {
  const stem = verb.replace(/(?<!e)e$/, "");
  const thirdPerson = verb.replace(/y$/, "ie").replace(/(?<=s|ch|sh)$/, "e");
  return [verb, `${thirdPerson}s`, `${stem}ing`, `${verb}${verb.at(-1)}ing`];
}
