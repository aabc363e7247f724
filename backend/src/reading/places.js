import { US_STATE_NAMES } from "@stepwell/rules/regions.js";
import { createWordSet } from "./skills/wordSet.js";
import { createPhraseSet } from "./phrasePatterns.js";

const REGION_CODES = new Set([
  ...Object.keys(US_STATE_NAMES),
  ...createWordSet("AB BC MB NB NS ON QC SK NSW QLD VIC UAE UK US USA ST"),
]);
const SUBDIVISIONS = new Set([
  ...Object.values(US_STATE_NAMES).map((name) => name.toLowerCase()),
  ...createPhraseSet(`alberta, british columbia, ontario, quebec, new south wales, queensland,
    victoria, gujarat, karnataka, kerala, maharashtra, tamil nadu, telangana, uttar pradesh, state`),
]);
const COUNTRIES = new Set([
  ...listCountryNames(),
  ...createWordSet("england scotland wales turkey korea country"),
]);
const CITIES = new Set([
  ...listTimeZoneCities(),
  ...createPhraseSet(`atlanta, austin, baltimore, boston, charlotte, dallas, houston, las vegas,
    miami, minneapolis, nashville, new york city, nyc, orlando, philadelphia, pittsburgh, portland,
    san diego, san francisco, san jose, seattle, calgary, montreal, ottawa,
    birmingham, bristol, edinburgh, glasgow, leeds, liverpool, manchester, barcelona, frankfurt,
    hamburg, milan, munich, abu dhabi, bangalore, bengaluru, chennai, delhi, gurgaon, hyderabad,
    kolkata, mumbai, new delhi, noida, pune, islamabad, lahore, beijing, shenzhen, cape town, city`),
]);
const WORK_MODES = createPhraseSet("remote, hybrid, on-site, onsite, online, virtual, location");
const CITY_PREFIXES = createWordSet(
  "east el fort la las los new north palo salt lake san santa south st. west",
);
const METROPOLITAN_AREA = /^Greater .{3,30} Area$| (?:Bay|Metro|Metropolitan) Area$/;
const POSTAL_CODE = / \d{4,6}(?:-\d{4})?(?: United States)?$/;

/** Whether `text` is a state, province or country, with or without a postal code. */
export function isRegionName(text) {
  const name = text.replace(POSTAL_CODE, "").replaceAll(".", "");
  return REGION_CODES.has(name) || SUBDIVISIONS.has(name.toLowerCase()) || isCountryName(name);
}

export function isCountryName(text) {
  return COUNTRIES.has(text.toLowerCase());
}

export function isPlaceName(text) {
  const name = text.toLowerCase();
  return (
    CITIES.has(name) || METROPOLITAN_AREA.test(text) || WORK_MODES.has(name) || isRegionName(text)
  );
}

/** Returns the offset of the city that ends `text`, as in "Elm Freight Inc San Mateo". */
export function findCityStart(text) {
  const words = text.split(" ");
  let index = words.length - 1;
  while (index > 0 && CITY_PREFIXES.has(words[index - 1].toLowerCase())) index -= 1;
  return text.length - words.slice(index).join(" ").length;
}

function listCountryNames() {
  const names = new Intl.DisplayNames("en", { type: "region", fallback: "none" });
  const letters = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
  return letters.flatMap((first) =>
    letters.flatMap((second) => names.of(first + second)?.toLowerCase() ?? []),
  );
}

function listTimeZoneCities() {
  return Intl.supportedValuesOf("timeZone").map((zone) =>
    zone.split("/").at(-1).replaceAll("_", " ").toLowerCase(),
  );
}
