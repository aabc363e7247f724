import { Tour } from "./Tour";

export function TourReplayScreen({ navigation, route }) {
  const returnToSettings = () => navigation.popTo("Settings");
  return (
    <Tour
      tab={route.params?.tab}
      onTabChange={(tab) => navigation.setParams({ tab })}
      onExit={returnToSettings}
      onDone={returnToSettings}
      doneLabel="Done"
    />
  );
}
