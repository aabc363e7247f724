// Word lists that tell a subject which the taxonomy lacks from other noun phrases.
import { createWordSet } from "./wordSet.js";

/** Nouns, in the singular, that end the name of something one can learn. */
export const DISCIPLINE_NOUNS = createWordSet(`
  accounting adjustment administration algorithm analysis analytics architecture assembly
  assessment auditing automation billing calibration care code coding compliance control
  coordination design detection development engineering equipment estimation evaluation
  fabrication financing forecasting inspection installation integration interaction investigation
  law litigation maintenance management marketing modeling modelling monitoring optimization
  planning preparation processing programming protocol regulation repair reporting research
  security simulation surgery testing theory therapy tracking treatment tuning underwriting
  validation welding`);

/** Nouns, in the singular, that leave the subject to their modifier: "payroll systems". */
export const CARRIER_NOUNS = createWordSet(`
  application code device equipment guideline law package platform procedure process product
  program protocol regulation rule software standard suite system technology terminology tool
  tooling`);

/** Nouns, in the singular, for where or with whom the experience was, or for what it achieved. */
export const NON_SUBJECT_NOUNS = createWordSet(`
  agency arena association brand business capacity center channel city clinic community company
  conference consortium context corporation country county department district domain ecosystem
  enterprise environment facility field firm force function group home hospital house industry
  institution job lab landscape level location market marketplace microsystem office organization
  position realm region role room scene school sector segment setting shop site space stage
  startup state store studio team territory trust unit university vertical world

  adolescent adult applicant audience buyer candidate child client colleague consumer contact
  contractor customer distributor donor employee employer expert family founder guest individual
  investor kid maker manufacturer member official other partner patient payer payor people person
  personnel player population professional provider regulator resident speaker staff stakeholder
  student subcontractor supplier teen user vendor visitor volunteer webmaster youth

  account achievement activity acumen adherence approach area article aspect asset attainment
  attitude availability awareness benefit bootcamp capability case challenge change class
  clearance clientele climate commodity completion comprehension concern condition conduct
  consideration constraint copy cost criticism culture cycle deadline deal decision deliverable
  demand demeanor detail dexterity discipline discussion driver duty dynamics efficiency effort
  element excellence expectation expression factor feature feedback fluency format garden goal
  grad guidance hazard history idea impact incident information initiative insight interest
  intricacy involvement issue journey laboratory latency linkage literacy matter mentality metrics
  mindset narrative need nuance objective obstacle odor offering opportunity option org outcome
  passion pattern perspective phase philosophy plan point polish portfolio priority problem
  product profile project question range ranking rate readiness record relationship request
  requirement resource responsibility result rollout satisfaction schedule scope sense service
  session situation size society solution source speed story strategy stream style subject success
  suggestion target task thing thinking tier timeline topic track transition trend type value
  variety way weather work workflow

  certificate certification course coursework credential day degree diploma hour internship
  license licensure month qualification week`);

/**
 * Words, in the singular, that documents of every field use, then the names of metrics, agencies
 * and everyday computing. A subject needs some other word.
 */
const GENERIC_WORDS = createWordSet(`
  admin administration administrative adoption ai alignment analysis analytical analytics app
  architecture assessment assistance automated automation b2b b2c based benchmark building
  business call client cloud collaboration commerce commercial communication company compliance
  component computer configuration consumer content control coordination corporate creation
  creative critical cross custom customer daily dashboard data database dataset delivery
  deployment design desktop dev development digital document documentation driven ecommerce
  electrical electronic email employee enablement end engagement engineering enterprise evaluation
  execution executive exterior external facing federal field finance financial flow framework
  functional global governance government growth gtm hardware healthcare high hybrid
  implementation improvement inbound industry innovation instruction integration interaction
  internal international internet iterative language large leadership level lifecycle local low
  maintenance management market marketing material mechanical media messaging methodology mobile
  model monitoring multi national native note office onboarding online operating operation
  operational optimization orchestration organizational outbound oversight partnership party
  payment pc performance phone pipeline planning playbook policy powered preparation presentation
  problem production productivity project quality regional regulatory remote report reporting
  research review roadmap roi saas sales scalability scalable scale scaling science security
  service small social sourcing spec specification stack state strategic strategy structure
  support team tech technical telephone template testing third time tracking training usage use
  user verbal virtual volume web work workflow written

  arpu arr bau cac cpm cpu csv csvs ctr dhs dod faq fda fha finra gpu gross hud ide ipad iphone
  irs ltv margin mrr nrr pdf pdfs pii poc sdk sec sms tam uri url usb usda`);

/** Words that make a phrase a comment, or a matter of character, rather than a subject. */
export const VAGUE_WORDS = createWordSet(`
  abilities ability above acceptable accredited accurate advanced also annual applicable
  appropriate associated basic below best better bonus both broad common comparable compelling
  competitive complete complex complicated core crafting current cutting deep demonstrated
  detailed developing different direct dynamic early effective effectively either emerging
  equivalent etc even excellent exceptional existing exp experience extensive fast faster fine
  first flexible fresh frictionless full general good great growing hands helps ideal impactful
  independent innovative inside intensive junior just key knowledge latest least less leveraging
  lieu lift lightweight long mainstream major many maximizing meaningful minimum modern more most
  much multiple navigating new no occasional one only opening oriented other out outside overall
  own paced personal pertaining plus positive practical preferred previous previously primarily
  prior proactively professional progressive proper proven recent related relating relevant
  reliable repeatable required seamless senior several showcase significant similar skills solid
  someone spanning special strong substantial successful them three timely top two understand
  understanding unique up ups us valid varied various varying version very vs well wide working
  year years`);

/** Proper names that follow "experience in" without being skills. */
export const NON_SKILL_NAMES = createWordSet(`
  ae africa america american americas apac asia asian australia australian bdr bdrs canada
  canadian ceo cfo cpa cto dach dept emea eoe eu europe european faang france friday ged germany
  gpa hispanic india indian japan jewish latam latino li linkedin london mba mena mexico midwest
  monday mvr ngo ngos northeast northwest nyc oem oems phd pmm saturday sdr sdrs smb smbs sme smes
  southeast southwest sunday uk usa vc vcs vp vps`);

/** Names of vendors and large employers, which alone do not say which product is meant. */
const VENDOR_NAMES = createWordSet(`
  accenture adobe aetna alcatel amazon anthropic apache apple autodesk bain bcg boeing cigna
  compaq corel costco dell deloitte disney ebay fannie goldman google hp humana ibm intel kpmg
  lockheed lucent mae mckinsey meta metlife microsoft motorola ms netflix nortel pwc sachs samsung
  siemens sony symantec uber verizon walmart`);

/** Words at the start of a phrase that say nothing about its subject. */
export const VAGUE_MODIFIERS = createWordSet(`
  additional advanced applicable appropriate associated basic both broad common complex
  comprehensive considerable core current deep demonstrable demonstrated detailed different
  diverse effective either emerging excellent exceptional existing expert extensive former
  fundamental general good great intermediate key latest major modern multiple new other
  outstanding overall
  pertinent popular practical previous prior proper proven recent related relevant rigorous robust
  several significant similar simple solid some sophisticated specialized specific standard strong
  substantial successful superior thorough typical varied various`);

/** Nouns, in the singular, that add nothing at the end of a phrase: "sampling techniques". */
export const REDUNDANT_HEADS = createWordSet(`
  basics best concept fundamental method methodology practice principle technique`);

const GENERIC_WORD_SETS = [GENERIC_WORDS, CARRIER_NOUNS, NON_SUBJECT_NOUNS, VENDOR_NAMES];

/** Whether the token is too general to make a subject: each word of "technical assistance" is. */
export function isGenericWord({ key, lower }) {
  return GENERIC_WORD_SETS.some((wordSet) => wordSet.has(key) || wordSet.has(lower));
}
