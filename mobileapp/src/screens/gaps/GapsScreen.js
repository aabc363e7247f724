import { Screen, SegmentedTabs } from "../../components";
import { InventoryList } from "../inventory/InventoryList";
import { ResumeList } from "../resumes/ResumeList";
import { AnalysisList } from "./AnalysisList";

const SEGMENTS = [
  { value: "jobs", label: "Jobs", component: AnalysisList },
  { value: "skills", label: "My skills", component: InventoryList },
  { value: "resumes", label: "Resumes", component: ResumeList },
];

export function GapsScreen({ route, navigation }) {
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
  return (
    <Screen
      title="Gaps"
      scroll={false}
      header={
        <SegmentedTabs
          label="Gaps sections"
          options={SEGMENTS}
          value={segment.value}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      <segment.component />
    </Screen>
  );
}
