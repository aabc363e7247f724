import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Trophy from "lucide-react-native/icons/trophy";
import { EaseIn, ListCard, ListRow, SectionLabel } from "../../components";

// Each title is also the name of the route that its row opens.
const PLANNING_ROWS = [
  { icon: Flag, title: "Goals", subtitle: "Compare routes to your next role" },
  { icon: TrendingUp, title: "Trends", subtitle: "Demand and pay in your region" },
];
const ACHIEVEMENTS_ROW = { icon: Trophy, title: "Achievements", subtitle: "See what you can earn" };

/** @param props.showsAchievements For when Home has no progress tiles, which also lead there. */
export function PlanAheadSection({ showsAchievements }) {
  const navigation = useNavigation();
  const rows = showsAchievements ? [...PLANNING_ROWS, ACHIEVEMENTS_ROW] : PLANNING_ROWS;
  return (
    <EaseIn index={3}>
      <SectionLabel large>Plan ahead</SectionLabel>
      {rows.map((row) => (
        <ListCard key={row.title}>
          <ListRow {...row} onPress={() => navigation.navigate(row.title)} />
        </ListCard>
      ))}
    </EaseIn>
  );
}
