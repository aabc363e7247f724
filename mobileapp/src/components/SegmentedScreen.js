import { useNavigation, useRoute } from "@react-navigation/native";
import { Screen } from "./Screen";
import { SegmentedTabs } from "./SegmentedTabs";

/**
 * A screen that shows the segment in its route's `segment` param, or else the first.
 *
 * @param props.segments Each is `{ value, label, component, action? }`. The `component` scrolls
 *   itself, and the `action` component goes in the title bar.
 */
export function SegmentedScreen({ title, segments }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const segment = segments.find(({ value }) => value === params?.segment) ?? segments[0];

  return (
    <Screen
      title={title}
      scroll={false}
      action={segment.action && <segment.action />}
      header={
        <SegmentedTabs
          label={`${title} sections`}
          options={segments}
          value={segment.value}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      <segment.component />
    </Screen>
  );
}
