/** Joins names as "A", "A or B", "A, B or C" with the given `conjunction`. */
export function joinNames(names, conjunction) {
  if (names.length < 2) return names.join("");
  return `${names.slice(0, -1).join(", ")} ${conjunction} ${names.at(-1)}`;
}

/** Formats a count with its noun: "1 gap", "5 gaps". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** Returns the display name of a requirement or credential, such as "Tableau or Power BI". */
export function formatAlternatives(anyOf) {
  const names = anyOf.map((option) => option.name);
  return joinNames(names, "or");
}
