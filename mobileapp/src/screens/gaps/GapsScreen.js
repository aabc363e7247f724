import { Screen } from "../../components";

export function GapsScreen() {
  return <Screen title="Gaps" />;
}
