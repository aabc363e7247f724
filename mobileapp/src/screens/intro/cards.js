import { GapIllustration } from "./GapIllustration";
import { PathIllustration } from "./PathIllustration";
import { PrivacyIllustration } from "./PrivacyIllustration";

export const INTRO_CARDS = [
  {
    title: "See exactly what stands between you and the job",
    body: "Add your resume and a posting, in any field. Each skill comes back as have, partial or missing, with the line that shows why.",
    Illustration: GapIllustration,
  },
  {
    title: "Close the gap with a path of real courses",
    body: "Browse Coursera, edX, Khan Academy and more. Premium puts the right courses in order, with the weeks and the cost.",
    Illustration: PathIllustration,
  },
  {
    title: "Your resume and your data stay yours",
    body: "It's stored encrypted, and we never sell your data. You can delete a resume, or your whole account, whenever you like.",
    Illustration: PrivacyIllustration,
  },
];
