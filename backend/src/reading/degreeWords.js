import { createWordSet } from "./skills/wordSet.js";

// Abbreviations without dots, by level. A value is the subject that the abbreviation stands for.
export const ABBREVIATIONS = {
  secondary: "GED HSED GCSE GCSEs HSC SSC",
  certificate: "HNC NVQ BTEC PGDip PGCert PGCE=Education",
  associate: "AA AS AAS AOS HND ADN=Nursing ASN=Nursing",
  bachelor: `BA AB BS BSc BAS BASc BE BSE BTech BFA BCA BEng=Engineering BSN=Nursing BScN=Nursing
    BBA=Business_Administration BSBA=Business_Administration BCom=Commerce BComm=Commerce
    BEd=Education BSW=Social_Work BArch=Architecture BPharm=Pharmacy LLB=Law BSCS=Computer_Science
    BSEE=Electrical_Engineering BSME=Mechanical_Engineering BSCE=Civil_Engineering`,
  master: `MA MS MSc MASc ME MSE MTech MFA MCA MPhil MRes MPS MEng=Engineering MSN=Nursing
    MBA=Business_Administration EMBA=Business_Administration PGDM=Management MEd=Education
    MSW=Social_Work MPH=Public_Health MPA=Public_Administration MHA=Health_Administration
    MAcc=Accounting MArch=Architecture MLIS=Library_Science LLM=Law MSEE=Electrical_Engineering`,
  doctorate: `PhD DPhil DSc EdD=Education PsyD=Psychology PharmD=Pharmacy DNP=Nursing MD=Medicine
    MBBS=Medicine DDS=Dentistry DMD=Dentistry DVM=Veterinary_Medicine DPT=Physical_Therapy JD=Law`,
};

// Without dots these are also words, states or other abbreviations ("MS Office", "Boston, MA").
export const AMBIGUOUS_ABBREVIATIONS = createWordSet(`AA AB AS AOS ASN BA BAS BE BED BSE HSC JD
  LLM MA MARCH MCA MD ME MED MFA MPA MPH MPS MS MSE SSC`);

export const DEGREE_NAMES = {
  secondary: [
    "(?:high school|secondary school|h\\.?s\\.?) (?:diploma|degree|graduate|education|equivalency|certificate)",
    "general education(?:al)? (?:development|diploma)",
    "(?:higher|senior) secondary(?: certificate)?",
    "a[- ]levels",
    "international baccalaureate",
  ],
  associate: [
    "associate['’]?s? degree",
    "associate['’]s(?= (?:in|or|of)\\b|/)",
    "associates?(?= (?:of|in) (?:applied|arts?|science)\\b)",
    "(?:two|2)[- ]year (?:college |technical )?degree",
    "foundation degree",
  ],
  bachelor: [
    "bachelor(?:['’]?s['’]?)?",
    "baccalaureate",
    "(?:undergraduate|college|university) degree",
    "(?:four|4)[- ]year (?:college |university )?degree",
    "degree(?= in )",
  ],
  master: [
    "(?<!scrum )master(?:['’]s|s['’]?)",
    "(?<!scrum )master(?= degree| of (?:science|arts?|business|engineering|education|fine|public|social|laws))",
    "(?:post-?graduate|graduate|advanced) degree",
  ],
  doctorate: ["juris doctor(?:ate)?", "doctorate", "doctoral degree", "doctor(?= of )"],
  certificate: [
    "(?:post-?graduate|graduate|advanced|technical|vocational|national) (?:diploma|certificate)",
    "diploma(?= (?:in|of) )",
  ],
};

// Outside an education section these are job titles or ordinary words.
export const EDUCATION_ONLY_NAMES = {
  associate: ["associate(?:['’]?s)?(?! (?:professor|member|dean|director))"],
  master: ["(?<!scrum )master(?! class| thesis)"],
  certificate: ["diploma", "certificate"],
};

export const GENERIC_DISCIPLINES = [
  "applied sciences?",
  "applied arts",
  "fine arts",
  "sciences?",
  "arts?",
  "philosophy",
  "technology",
];

export const SUBJECT_STOP_WORDS =
  createWordSet(`from at with or is are required preferred desired plus and/or strongly
  highly a an the to as by for minor major concentration gpa cgpa expected graduated summa magna cum
  degree in candidate`);

export const SUBJECT_WORDS = createWordSet(`& accounting administration advertising aerospace
  analytics and anthropology applied architecture art arts biochemistry biology biomedical business
  care chemical chemistry childhood civil commerce communication communications computer computing
  construction counseling criminal culinary data design development dietetics digital early economics
  education electrical electronics elementary engineering english environmental exercise fashion
  finance financial fine general graphic health healthcare history hospitality human industrial
  information interior international journalism justice kinesiology law leadership liberal literature
  management marketing mathematics mechanical media medical mental music network nursing nutrition
  organizational philosophy physics political psychology public relations resource resources science
  sciences security services social sociology software statistics studies system systems technology
  work`);
