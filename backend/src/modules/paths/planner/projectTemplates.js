const SPREADSHEET_SKILL_IDS = ["excel", "advanced-excel", "spreadsheets"];

/**
 * A piece of work that suits each field. `scopes` are as `isInScope` takes them. Skills in
 * `toolScopes` can be used in the project, but never select it.
 */
export const PROJECT_TEMPLATES = [
  {
    scopes: ["software"],
    toolScopes: ["cloud", "sql"],
    title: "Build and publish a small project",
    task: "Solve one small, real problem from start to finish. Publish the code with tests and a short note on the choices you made.",
  },
  {
    scopes: ["data"],
    toolScopes: ["python", ...SPREADSHEET_SKILL_IDS],
    title: "Answer a real question with public data",
    task: "Pick a public data set from the employer's industry and a question that a manager there would ask. Share your method and a one-page recommendation.",
  },
  {
    scopes: ["cloud", "it", "security"],
    toolScopes: ["software"],
    title: "Build and document a home lab",
    task: "Set up a small system on machines or accounts of your own, make it fail, and restore it. Publish a diagram and a runbook, and shut down anything that bills you.",
  },
  {
    scopes: ["accounting"],
    toolScopes: SPREADSHEET_SKILL_IDS,
    title: "Prepare workpapers for a practice company",
    task: "Take a month of transactions from a textbook case or a sample company, never a client's. Prepare the workpapers and a short memo, and ask an accountant to review them.",
  },
  {
    scopes: ["finance"],
    toolScopes: ["data", ...SPREADSHEET_SKILL_IDS],
    title: "Analyze a public company",
    task: "Work from the annual reports of a company in the employer's industry. State your assumptions, and sum up what you would advise on one page.",
  },
  {
    scopes: ["marketing"],
    title: "Run a small campaign",
    task: "Offer a local business or nonprofit one campaign with one goal. Measure it before and after, and write it up as a case study.",
  },
  {
    scopes: ["sales"],
    title: "Prepare an account plan and a pitch",
    task: "Choose a few companies that the employer could sell to. Research them, draft your outreach, and rehearse the first call with someone who sells for a living.",
  },
  {
    scopes: ["design", "media", "product"],
    title: "Make a portfolio case study",
    task: "Set yourself a brief like the employer's own work. Show your drafts, the feedback you got and the finished piece.",
  },
  {
    scopes: [
      "mechanical-engineering",
      "electrical-engineering",
      "civil-engineering",
      "chemical-engineering",
    ],
    title: "Work through a design study",
    task: "Rework a published design example with inputs of your own, as a study that won't be built. Write up your assumptions and checks, and ask an experienced engineer to review them.",
  },
  {
    scopes: ["law"],
    title: "Prepare a writing sample",
    task: "Work from a published case or a public filing, never a client's matter, and give nobody legal advice. Ask an attorney or an instructor to mark up your draft.",
  },
  {
    scopes: ["teaching"],
    title: "Plan a unit and a demo lesson",
    task: "Plan a short unit for the age group in the posting, with its materials and a way to check learning. Rehearse one lesson for an experienced teacher.",
  },
  {
    scopes: ["hospitality/Cooking", "hospitality/Food and drink service"],
    title: "Prepare for a trial shift",
    task: "Choose a few items from the employer's menu and repeat them until your results and timing are steady. Then ask for a paid trial shift.",
  },
];

export const DEFAULT_PROJECT_TEMPLATE = {
  title: "Take on a stretch assignment",
  task: "Ask your manager, or a group you volunteer with, for one task with a clear result and someone to review it. Note what you did and what changed.",
};

/** How to practise a skill that has no course, by the user's level or else the skill's `type`. */
export const PRACTICE_ADVICE = {
  experienced:
    "You already use this, so aim higher: volunteer for a harder case than you usually get, and ask someone more senior to review how you handled it.",
  tool: "Start with the maker's own guides. Use a trial or ask your employer for training access, then repeat the tasks that the posting describes.",
  language:
    "Join a class or find a tutor, and speak it every week. Reaching a working level takes far longer than this first step.",
  default:
    "Ask someone who does this well to walk you through a real example. Do the next one with their feedback, and keep notes that you can use in an interview.",
};
