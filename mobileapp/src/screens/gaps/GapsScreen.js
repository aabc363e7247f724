import { SegmentedScreen } from "../../components";
import { InventoryList } from "../inventory/InventoryList";
import { ResumeList } from "../resumes/ResumeList";
import { AnalysisList } from "./AnalysisList";

const SEGMENTS = [
  { value: "jobs", label: "Jobs", component: AnalysisList },
  { value: "skills", label: "My skills", component: InventoryList },
  { value: "resumes", label: "Resumes", component: ResumeList },
];

export function GapsScreen() {
  return <SegmentedScreen title="Gaps" segments={SEGMENTS} />;
}
