import { CertificationList } from "../certifications/CertificationList";
import { CourseBrowser } from "../courses/CourseBrowser";
import { CourseShortcuts } from "../courses/CourseShortcuts";
import { PathSegment } from "../paths/PathSegment";

/** The first is the default. A `component` scrolls itself; an `action` goes in the title bar. */
export const LEARN_SEGMENTS = [
  { value: "path", label: "My path", component: PathSegment },
  { value: "courses", label: "Courses", component: CourseBrowser, action: CourseShortcuts },
  { value: "certifications", label: "Certifications", component: CertificationList },
];
