import { ResumeReviewScreen } from "./ResumeReviewScreen";
import { ResumeUploadScreen } from "./ResumeUploadScreen";

export const resumeRoutes = [
  { name: "ResumeUpload", path: "upload", component: ResumeUploadScreen },
  { name: "ResumeReview", path: "resumes/:resumeId", component: ResumeReviewScreen },
];
