import { SegmentedScreen } from "../../components";
import { CertificationList } from "../certifications/CertificationList";
import { CourseBrowser } from "../courses/CourseBrowser";
import { CourseShortcuts } from "../courses/CourseShortcuts";
import { PathSegment } from "../paths/PathSegment";

const SEGMENTS = [
  { value: "path", label: "My path", component: PathSegment },
  { value: "courses", label: "Courses", component: CourseBrowser, action: CourseShortcuts },
  { value: "certifications", label: "Certifications", component: CertificationList },
];

export function LearnScreen() {
  return <SegmentedScreen title="Learn" segments={SEGMENTS} />;
}
