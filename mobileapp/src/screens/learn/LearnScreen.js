import { Screen, SegmentedTabs } from "../../components";
import { LEARN_SEGMENTS } from "./segments";

export function LearnScreen({ route, navigation }) {
  const selected = LEARN_SEGMENTS.find(({ value }) => value === route.params?.segment);
  const { value, component: Content, action: Action } = selected ?? LEARN_SEGMENTS[0];
  const selectSegment = (segment) => navigation.setParams({ segment });
  const tabs = (
    <SegmentedTabs
      label="Learn sections"
      options={LEARN_SEGMENTS}
      value={value}
      onChange={selectSegment}
    />
  );
  return (
    <Screen title="Learn" action={Action && <Action />} header={tabs} scroll={false}>
      <Content />
    </Screen>
  );
}
