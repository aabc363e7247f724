import { compilePhrases } from "../../phrasePatterns.js";

/** Kinds of business that are never anything else, with the other words used for each. */
const BUSINESS_TYPES = {
  AdTech: "ad tech",
  "B2B SaaS": "",
  B2B: "",
  B2C: "",
  "Big Four": "big 4",
  Biotech: "biotechnology",
  "Consumer goods": "cpg, fmcg, consumer packaged goods",
  "Direct-to-consumer": "dtc, d2c",
  EdTech: "ed tech",
  "Financial services": "",
  Fintech: "",
  "Health tech": "healthtech, digital health, medtech",
  Insurtech: "",
  "Law firm": "law firms",
  "Life sciences": "",
  Marketplaces: "marketplace",
  Nonprofit: "non profit, nonprofits, non profits",
  "Oil and gas": "oil & gas",
  PaaS: "",
  SaaS: "",
  Startup: "startups, start up, start ups",
};

/** Words that name an industry only in wording such as "in retail" or "the retail sector". */
const SECTORS = {
  Aerospace: "aviation",
  Agency: "",
  Agriculture: "",
  Automotive: "",
  Banking: "",
  Construction: "",
  Crypto: "web3",
  Defense: "defence",
  "E-commerce": "ecommerce",
  Energy: "utilities",
  Entertainment: "",
  Fashion: "apparel",
  "Food and beverage": "food & beverage",
  Gaming: "",
  Government: "public sector",
  Healthcare: "health care, hospital",
  "Higher education": "",
  Hospitality: "hotel, restaurant",
  Insurance: "",
  Logistics: "transportation",
  Manufacturing: "",
  "Medical devices": "medical device",
  Mining: "",
  Pharmaceuticals: "pharmaceutical, pharma",
  "Real estate": "",
  Retail: "",
  Semiconductors: "semiconductor",
  Telecommunications: "telecom",
  Wholesale: "",
};

function compileIndustries(aliasesByName, needsContext) {
  return Object.entries(aliasesByName).map(([name, aliases]) => ({
    name,
    needsContext,
    pattern: compilePhrases(`${name.replaceAll("-", " ")}, ${aliases}`, "g"),
  }));
}

export const INDUSTRIES = [
  ...compileIndustries(BUSINESS_TYPES, false),
  ...compileIndustries(SECTORS, true),
];
