import { Screen } from "../../components";

export function CoachScreen() {
  return <Screen title="Coach" />;
}
