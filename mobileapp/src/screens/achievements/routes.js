import { AchievementsScreen } from "./AchievementsScreen";

export const achievementRoutes = [
  { name: "Achievements", path: "achievements", component: AchievementsScreen },
];
