import { createWordSet } from "../../skills/wordSet.js";
import { createPhraseSet } from "../../phrasePatterns.js";

/** The head nouns of job titles. */
export const TITLE_NOUNS =
  createWordSet(`accountant actor actress actuary adjuster admin administrator
  adviser advisor advocate agent agronomist aide airman ambassador analyst anchor anesthetist animator
  announcer appraiser apprentice arborist architect archivist artist assembler assessor assistant
  associate asst attendant attorney auditor author avp babysitter bagger baker banker barber barista
  barrister bartender biller bookkeeper bookseller bricklayer broker builder busser butcher buyer
  cadet captain caregiver carer caretaker carpenter carrier caseworker cashier caterer ceo cfo chair
  chairman chairperson chaplain chauffeur checker chef chemist chief chiropractor choreographer cio
  ciso cleaner clerk clinician cmo cna coach coder cofounder collector columnist commander
  commissioner comptroller concierge conductor consultant contractor contributor controller coo cook
  coordinator copywriter corporal correspondent counsel counsellor counselor courier cpo creator crna
  csr cto curator custodian dancer dba dealer dean demonstrator dentist deputy designer detailer
  detective dev developer dietitian decorator director dishwasher dispatcher doctor drafter draftsman driver
  economist editor educator electrician emt engineer entrepreneur esthetician estimator evaluator
  evangelist evp examiner executive expediter expert extern fabricator facilitator faculty farmer
  farmhand fellow filmmaker finisher firefighter fitter florist foreman founder freelancer fundraiser
  gardener generalist greeter groundskeeper guard guide hairdresser handler handyman head helper host
  hostess housekeeper hygienist illustrator inspector installer instructor intern internship
  interpreter interviewer investigator janitor journalist journeyman judge keeper laborer labourer
  landscaper lawyer lead leader lecturer liaison librarian lieutenant lifeguard lineman loader
  locksmith logistician lpn lvn machinist maintainer maker manager marketer mason master mechanic
  mediator medic member mentor merchandiser mgr midwife millwright minister modeler moderator mover
  musician nanny navigator negotiator nurse nutritionist officer operative operator optician
  optometrist organiser organizer originator owner packer painter paralegal paramedic paraprofessional
  partner pastor pediatrician performer pharmacist phlebotomist photographer physician physicist
  physiotherapist picker pilot pipefitter planner plumber porter postdoc practitioner preceptor
  preparer presenter president principal processor producer professor programmer promoter proofreader
  proprietor provider psychiatrist publicist purchaser radiographer ranger realtor receptionist
  recruiter referee registrar rep reporter representative researcher resident reviewer rigger rn roofer
  runner salesman salesperson scheduler scientist scribe sde sdet secretary seller sergeant server
  soldier solicitor sommelier sonographer sourcer specialist sre statistician steward shipper stocker substitute transporter
  strategist stylist superintendent supervisor surgeon surveyor svp swe tailor teacher technician
  telemarketer teller tester therapist trader trainee trainer transcriptionist translator treasurer
  trustee tutor typist underwriter usher valet veterinarian videographer volunteer vp waiter waitress
  webmaster welder worker writer`);

/** Words that may follow the head noun without ending the title: "Analyst II", "Manager of Sales". */
export const TITLE_GRADES = createWordSet("i ii iii iv v 1 2 3 4 sr jr senior level tier grade");
export const TITLE_CONNECTIVES = createWordSet("of for in to and on");

export const LEGAL_SUFFIXES = createWordSet(`ag bv co corp corporation gmbh inc incorporated limited
  llc llp lp ltd pc plc pllc pty pvt`);

export const SCHOOL_NOUNS =
  createWordSet(`academy college conservatory école gymnasium hochschule iit
  institut institute instituto lycée politecnico polytechnic school seminary univ universidad
  universidade università universität université universiteit universiti university`);

export const ORGANISATION_NOUNS = new Set([
  ...LEGAL_SUFFIXES,
  ...SCHOOL_NOUNS,
  ...createWordSet(`agency airlines army associates association authority bakery bank bistro board bureau
    cafe café center centre church clinic club company corps council county district enterprises firm
    foundation grill group holdings hospital hospitals hotel hotels industries inn international
    laboratories labs library ministry motors museum navy partners resort restaurant schools society sons
    studio studios technologies trust ventures`),
]);

/** Fields of a header that are neither its title nor its employer. */
export const EMPLOYMENT_TYPES =
  createPhraseSet(`casual, contract, full time, part time, per diem, permanent,
  prn, seasonal, temp, temporary, current, present, from, to, dates, duration, period`);
