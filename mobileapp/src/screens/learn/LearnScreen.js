import { Screen } from "../../components";

export function LearnScreen() {
  return <Screen title="Learn" />;
}
