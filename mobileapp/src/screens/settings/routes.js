import { PrivacyScreen } from "./PrivacyScreen";
import { ProfileScreen } from "./ProfileScreen";
import { ResumesScreen } from "./ResumesScreen";
import { SettingsScreen } from "./SettingsScreen";
import { SourcesScreen } from "./SourcesScreen";
import { SupportScreen } from "./SupportScreen";

export const settingsRoutes = [
  { name: "Settings", path: "settings", component: SettingsScreen },
  { name: "Profile", path: "settings/profile", component: ProfileScreen },
  { name: "Resumes", path: "settings/resumes", component: ResumesScreen },
  { name: "Support", path: "settings/support", component: SupportScreen },
  { name: "Privacy", path: "settings/privacy", component: PrivacyScreen },
  { name: "Sources", path: "settings/sources", component: SourcesScreen },
];
