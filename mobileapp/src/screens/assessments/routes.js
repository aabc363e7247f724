import { AssessmentHistoryScreen } from "./AssessmentHistoryScreen";
import { AssessmentScreen } from "./AssessmentScreen";

export const assessmentRoutes = [
  { name: "Assessment", path: "tests/:skillId", component: AssessmentScreen },
  { name: "AssessmentHistory", path: "tests", component: AssessmentHistoryScreen },
];
