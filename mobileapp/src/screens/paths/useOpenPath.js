import { useNavigation } from "@react-navigation/native";

export function useOpenPath() {
  const navigation = useNavigation();
  return (pathId) =>
    navigation.popTo("Tabs", { screen: "Learn", params: { segment: "path", pathId } });
}
