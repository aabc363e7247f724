import { PLAN_LIMIT_MESSAGES } from "@stepwell/rules/plans.js";
import { NATIONAL_REGION, REGION_OPTIONS } from "@stepwell/rules/regions.js";
import Search from "lucide-react-native/icons/search";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState } from "react";
import {
  EaseIn,
  EmptyState,
  ListCard,
  ListRow,
  LockedState,
  QueryView,
  RolePicker,
  Screen,
  SegmentedTabs,
  Select,
  Skeleton,
  SkillPicker,
} from "../../components";
import { COLORS } from "../../constants/theme";
import { useUpgrade } from "../../context/UpgradeContext";
import { useActiveAnalysis } from "../../hooks/useAnalyses";
import { useCurrentGoal } from "../../hooks/useGoals";
import { useMarket } from "../../hooks/useMarket";
import { useMe } from "../../hooks/useMe";
import { useDraft } from "../../hooks/useStoredState";
import { DemandCard } from "./DemandCard";
import { PayCard } from "./PayCard";

const KIND_OPTIONS = [
  { value: "role", label: "Role" },
  { value: "skill", label: "Skill" },
];

/** The last choice on this device, which starts as the user's goal or target in their region. */
function useSelection() {
  const { data: user } = useMe();
  const goal = useCurrentGoal();
  const analysis = useActiveAnalysis();
  const [storedSelection, setStoredSelection] = useDraft("trends");
  const selection = {
    kind: "role",
    role: goal?.targetRole ?? analysis?.title,
    region: user?.region ?? NATIONAL_REGION,
    ...storedSelection,
  };
  return [selection, (changes) => setStoredSelection({ ...storedSelection, ...changes })];
}

export function TrendsScreen() {
  const meQuery = useMe();
  const { isPremium } = useUpgrade();
  return (
    <Screen title="Trends" subtitle="Demand and pay in your region">
      <QueryView query={meQuery}>
        {() =>
          isPremium ? (
            <TrendsBrowser />
          ) : (
            <LockedState
              feature="trends"
              icon={TrendingUp}
              title="See pay and demand"
              message={PLAN_LIMIT_MESSAGES.trends}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function TrendsBrowser() {
  const [selection, changeSelection] = useSelection();
  const [isPicking, setIsPicking] = useState(false);
  const { kind, region, [kind]: name } = selection;
  const pickerProps = {
    visible: isPicking,
    title: `Pick a ${kind}`,
    onSelect: (choice) => changeSelection({ [kind]: choice.name }),
    onClose: () => setIsPicking(false),
  };

  return (
    <>
      <SegmentedTabs
        label="Trends for"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(nextKind) => changeSelection({ kind: nextKind })}
      />
      <ListCard>
        <ListRow
          aria-label={name ? `${name}. Pick another ${kind}` : undefined}
          title={name ?? pickerProps.title}
          trailing={<Search size={18} color={COLORS.muted} />}
          onPress={() => setIsPicking(true)}
        />
      </ListCard>
      <Select
        hideLabel
        label="Region"
        options={REGION_OPTIONS}
        value={region}
        onChange={(nextRegion) => changeSelection({ region: nextRegion })}
      />
      {name ? (
        <MarketFigures kind={kind} name={name} region={region} />
      ) : (
        <EmptyState
          icon={TrendingUp}
          title="Where is the market heading?"
          message={`Choose a ${kind} above to see its pay and how hiring has moved.`}
        />
      )}
      {kind === "role" ? (
        <RolePicker {...pickerProps} />
      ) : (
        <SkillPicker allowOwnSkill={false} {...pickerProps} />
      )}
    </>
  );
}

function MarketFigures({ kind, name, region }) {
  const marketQuery = useMarket({ kind, name, region });
  return (
    <QueryView
      query={marketQuery}
      loading={<Skeleton hero />}
      isEmpty={({ salary, demand }) => !salary && !demand}
      empty={
        <EmptyState
          icon={TrendingUp}
          tone="neutral"
          title="No published figures"
          message={`We have none for ${name}. Try a broader skill or a related role.`}
        />
      }
    >
      {(market) => (
        <EaseIn>
          <PayCard market={market} />
          <DemandCard market={market} />
        </EaseIn>
      )}
    </QueryView>
  );
}
