import { useNavigation } from "@react-navigation/native";
import { MIN_COMPARED_COUNT } from "@stepwell/rules/trajectories.js";
import Columns from "lucide-react-native/icons/columns-3";
import { Button } from "../../components";

/** Shown once `goals` have enough trajectories between them. */
export function CompareButton({ goals }) {
  const navigation = useNavigation();
  if (goals.flatMap((goal) => goal.trajectories).length < MIN_COMPARED_COUNT) return null;
  return (
    <Button
      variant="tonal"
      icon={Columns}
      label="Compare routes"
      onPress={() => navigation.navigate("TrajectorySelection")}
    />
  );
}
