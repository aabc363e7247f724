import { EditJobScreen } from "./EditJobScreen";
import { JobReviewScreen } from "./JobReviewScreen";
import { SkillCheckScreen } from "./SkillCheckScreen";
import { TargetJobScreen } from "./TargetJobScreen";

export const targetJobRoutes = [
  { name: "TargetJob", path: "jobs/new", component: TargetJobScreen },
  { name: "JobReview", path: "jobs/:targetJobId", component: JobReviewScreen },
  { name: "SkillCheck", path: "jobs/:targetJobId/check/:resumeId", component: SkillCheckScreen },
  { name: "EditJob", path: "jobs/:targetJobId/edit", component: EditJobScreen },
];
