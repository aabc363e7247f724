import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import Wallet from "lucide-react-native/icons/wallet";
import { IconButton, Row } from "../../components";

export function CourseShortcuts() {
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={Bookmark}
        label="Saved courses"
        onPress={() => navigation.navigate("SavedCourses")}
      />
      <IconButton
        icon={Wallet}
        label="Course preferences"
        onPress={() => navigation.navigate("CoursePreferences")}
      />
    </Row>
  );
}
