import { compilePhrases, compilePrefixes } from "../../phrasePatterns.js";

/** Legal, pay and application wording, which no section uses for a skill. */
export const BOILERPLATE = compilePhrases(`
  equal opportunity employer, equal opportunities employer, equal opportunity workplace,
  equal employment opportunities, affirmative action employer, without regard to,
  regardless of race, sexual orientation, gender identity, national origin, veteran status,
  protected veteran*, not discriminate, reasonable accommodation*, unsolicited, fair chance,
  arrest and conviction, participates in e verify, uses e verify, privacy notice,
  our privacy policy, by applying, by submitting, your application, your resume, your cv,
  cover letter, to apply please, encourage you to apply, apply anyway, our interview process,
  visa sponsorship, sponsor visas, authorized to work, authorised to work, eligible to work,
  right to work, u.s. citizen*, us citizen*, permanent resident, pass a background,
  pass background, pass a drug, drug screen, drug test, undergo a background, pre employment,
  salary range, pay range, base salary, base pay, compensation range, compensation package,
  benefits package, benefit package, benefits include, we offer, we also offer,
  competitive salary, competitive pay, competitive compensation, competitive benefits,
  commensurate with, internet connection, high speed internet, internet speed*,
  broadband internet, wireless connections,
  ethernet connection*, ethernet cord, wired connection*, free from distractions,
  extended periods, prolonged periods, diverse workforce,
  this is not a, this isn't a, vaccination card,
  proof of vaccination, fully vaccinated, keywords, scam*, you can find, follow us, federal debt`);

/** Wording of benefits. An HR job has the same words among its duties, where they still count. */
export const BENEFIT = compilePhrases(`
  401k, 401(k, 401 k, 403b, 403(b, pto, paid time off, paid holidays, paid vacation, paid leave,
  paid training, parental leave, sick leave, annual leave, days off, health insurance,
  life insurance, dental insurance, vision insurance, medical insurance, disability insurance,
  dental and vision, tuition, reimbursement, stipend*, allowance, discount*, gym, stock options,
  equity, pension, retirement plan, sign on bonus, referral bonus, employee assistance,
  work life balance, per hour, learning budget, development budget, professional development:,
  snacks, lunch*, perks,
  opportunity to, opportunities to, opportunities for, chance to`);

export const COMPANY_OPENER = compilePrefixes(`
  we, we're, we've, our, founded, headquartered, established in, backed by, trusted by, since,
  join, come, today, here at, learn more, visit, for more information, follow us, please,
  the company`);

/** Phrases that address the candidate's qualifications, in a sentence under no useful heading. */
export const REQUIREMENT_CUE = compilePhrases(`
  must have, must be, must know, must possess, must hold, must demonstrate, must speak, a must,
  should have, should be, should know, should possess, is required, are required, is essential,
  is necessary, is mandatory, is preferred, are preferred, experience required,
  experience preferred, degree required, license required, a plus, an asset, role requires,
  position requires, job requires, that requires, will possess, also possess,
  we require, be proficient, be fluent, be familiar, ideal candidate*, successful candidate*,
  right candidate, qualified candidate*, ideal applicant, you have, you bring, you'll bring,
  you will bring, you'll need, you will need, you need, you must, you should, you know,
  you possess, you are experienced, you're experienced, do you have, someone with, someone who,
  candidate* with, individual* with, who has, who knows, with experience, with a background,
  with expertise, with knowledge, with strong, with proven`);

export const QUALIFICATION_WORD = compilePhrases(`
  experience*, knowledge, background, understanding, skills, proficien*, familiar*, expertise,
  exposure, degree, certifi*, licen*`);

export const HIRING_CUE = compilePhrases(`
    looking for, looking to hire, looking to add, seeking, seeks, we seek, searching for,
    in search of, is hiring, are hiring, we're hiring, now hiring, currently hiring,
    recruiting for, we need, in need of`);

export const DUTY_CUE = compilePhrases(`
  you will, you'll, you would, you'd, your role, your job, your mission, responsible for,
  responsibilities, duties, this role, the role, this position, the position, this person,
  this individual, the incumbent, the candidate, candidate will, he/she`);

/** Tools that a team names in prose: "We use Python and dbt". */
export const TOOLING_CUE = compilePhrases(`
  our stack, our tech stack, our technology stack, we use, we're using, we are using,
  we work in, is written in, is built with, is built on, is built in`);
