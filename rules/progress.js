export const XP_BY_EVENT_TYPE = { step: 20, assessment: 30, certification: 50, analysis: 10 };
