const IRREGULAR_PAST_FORMS = {
  bend: ["bent"],
  bind: ["bound"],
  break: ["broke", "broken"],
  breed: ["bred"],
  bring: ["brought"],
  build: ["built"],
  buy: ["bought"],
  choose: ["chose", "chosen"],
  deal: ["dealt"],
  dig: ["dug"],
  do: ["did", "done"],
  draw: ["drew", "drawn"],
  drive: ["drove", "driven"],
  feed: ["fed"],
  fight: ["fought"],
  find: ["found"],
  fly: ["flew", "flown"],
  give: ["gave", "given"],
  grind: ["ground"],
  grow: ["grew", "grown"],
  hang: ["hung"],
  hold: ["held"],
  keep: ["kept"],
  lay: ["laid"],
  lead: ["led"],
  make: ["made"],
  meet: ["met"],
  overcome: ["overcame"],
  oversee: ["oversaw", "overseen"],
  pay: ["paid"],
  rebuild: ["rebuilt"],
  rewrite: ["rewrote", "rewritten"],
  run: ["ran"],
  sell: ["sold"],
  send: ["sent"],
  sew: ["sewn"],
  shoot: ["shot"],
  show: ["shown"],
  speak: ["spoke", "spoken"],
  sweep: ["swept"],
  take: ["took", "taken"],
  teach: ["taught"],
  tell: ["told"],
  think: ["thought"],
  troubleshoot: ["troubleshot"],
  undertake: ["undertook", "undertaken"],
  underwrite: ["underwrote", "underwritten"],
  uphold: ["upheld"],
  win: ["won"],
  write: ["wrote", "written"],
};

function listRegularForms(verb) {
  const stem = verb.slice(0, -1);
  if (verb.endsWith("ee")) return [`${verb}s`, `${verb}d`, `${verb}ing`];
  if (verb.endsWith("e")) return [`${verb}s`, `${verb}d`, `${stem}ing`];
  if (/[^aeiou]y$/.test(verb)) return [`${stem}ies`, `${stem}ied`, `${verb}ing`];
  // Doubling depends on stress ("planned", "opened"), so both spellings are listed.
  const stems = /[aeiou][^aeiouwxy]$/.test(verb) ? [verb, verb + verb.at(-1)] : [verb];
  return [`${verb}s`, ...stems.flatMap((base) => [`${base}ed`, `${base}ing`])];
}

/** Lists the inflections of `verb`, a lower-case base form, including that form. */
export function listVerbForms(verb) {
  return [verb, ...listRegularForms(verb), ...(IRREGULAR_PAST_FORMS[verb] ?? [])];
}
