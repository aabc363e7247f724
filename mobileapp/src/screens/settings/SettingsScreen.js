import { hasPremiumAccess } from "@stepwell/rules/plans.js";
import { getRegionName } from "@stepwell/rules/regions.js";
import Bell from "lucide-react-native/icons/bell";
import BookOpen from "lucide-react-native/icons/book-open";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Compass from "lucide-react-native/icons/compass";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserRound from "lucide-react-native/icons/user-round";
import {
  EaseIn,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
  Skeleton,
  SwitchRow,
} from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { useMe } from "../../hooks/useMe";
import { useRemindersEnabled } from "../../hooks/useReminders";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { DeleteResumeRow } from "./DeleteResumeRow";
import { PlanCard } from "./PlanCard";
import { RestorePurchasesRow } from "./RestorePurchasesRow";
import { SignOutButton } from "./SignOutButton";

export function SettingsScreen({ navigation }) {
  const meQuery = useMe();
  return (
    <Screen title="Settings" subtitle={meQuery.data?.email}>
      <QueryView query={meQuery} loading={<Skeleton hero />}>
        {(account) => <SettingsSections account={account} onNavigate={navigation.navigate} />}
      </QueryView>
      <SignOutButton />
    </Screen>
  );
}

function SettingsSections({ account, onNavigate }) {
  const { openUpgradeSheet } = useUpgrade();
  const [areRemindersEnabled, setAreRemindersEnabled] = useRemindersEnabled();
  return (
    <>
      <EaseIn>
        <PlanCard account={account} onUpgrade={() => openUpgradeSheet()} />
      </EaseIn>
      <Section index={1} title="Account">
        <ListRow
          icon={UserRound}
          title="Name and region"
          subtitle={`${account.displayName ?? "No name yet"} · ${getRegionName(account.region)}`}
          onPress={() => onNavigate("Profile")}
        />
        <SwitchRow
          icon={Bell}
          title="Renewal reminders"
          subtitle="Before a certification expires"
          value={areRemindersEnabled}
          onChange={setAreRemindersEnabled}
        />
        <RestorePurchasesRow />
      </Section>
      <Section index={2} title="Help">
        <ListRow
          icon={Compass}
          title="Replay the tour"
          subtitle="The four tabs, on an example"
          onPress={() => onNavigate("Tour")}
        />
        <ListRow
          icon={LifeBuoy}
          title="Contact support"
          subtitle={
            hasPremiumAccess(account.plan) ? "You have priority" : "Ask us or report a problem"
          }
          onPress={() => onNavigate("Support")}
        />
        <ListRow
          icon={BookOpen}
          title="Sources"
          subtitle="Where the figures come from"
          onPress={() => onNavigate("Sources")}
        />
      </Section>
      <Section index={3} title="Your data">
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="Encrypted, deletable, never sold"
          onPress={() => onNavigate("Privacy")}
        />
        <ListRow
          icon={ClipboardCheck}
          title="Past skill tests"
          subtitle="Review or delete them"
          onPress={() => onNavigate("AssessmentHistory")}
        />
        <DeleteResumeRow />
        <DeleteAccountRow account={account} />
      </Section>
    </>
  );
}

function Section({ index, title, children }) {
  return (
    <EaseIn index={index}>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>{children}</ListCard>
    </EaseIn>
  );
}
