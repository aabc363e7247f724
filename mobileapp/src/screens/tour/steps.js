import { FREE_COACH_MESSAGE_LIMIT } from "@stepwell/rules/plans.js";
import { CoachExample, GapsExample, HomeExample, LearnExample } from "./ExampleTabs";

/** One step for each tab. `action` invites the user to try the highlighted element. */
export const TOUR_STEPS = [
  {
    tab: "Home",
    title: "Home: where you stand",
    body: "See how ready you are for the job you want, and what to do next. The + button adds a job.",
    Example: HomeExample,
  },
  {
    tab: "Gaps",
    title: "Gaps: skill by skill",
    body: "Each bar sets your level against the job's, with the hours to close the gap.",
    action: "Tap a skill to see why",
    Example: GapsExample,
  },
  {
    tab: "Learn",
    title: "Learn: at your own pace",
    body: "Browsing courses is free. Premium turns them into a path.",
    action: "Move the pace and watch the weeks",
    isPremium: true,
    Example: LearnExample,
  },
  {
    tab: "Coach",
    title: "Coach: ask about your move",
    body: `An AI coach that knows your skills and goals. You get ${FREE_COACH_MESSAGE_LIMIT} free messages a month, and no limit with Premium.`,
    Example: CoachExample,
  },
];
