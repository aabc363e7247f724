/** "2026Q1" -> "Q1 2026" */
export function formatQuarter(quarter) {
  const [year, quarterNumber] = quarter.split("Q");
  return `Q${quarterNumber} ${year}`;
}

/** "2026Q1" -> "2025Q1" */
export function getQuarterYearBefore(quarter) {
  const [year, quarterNumber] = quarter.split("Q");
  return `${Number(year) - 1}Q${quarterNumber}`;
}
