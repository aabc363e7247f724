import Lock from "lucide-react-native/icons/lock";
import { ListCard, ListRow } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { ComparisonSection } from "./ComparisonSection";
import { HistorySection } from "./HistorySection";

/** The server sends `history` as null to a free user; a comparison already written stays readable. */
export function PremiumInsights({ analysis }) {
  const { openUpgradeSheet } = useUpgrade();
  const isLocked = analysis.history === null;
  return (
    <>
      {(!isLocked || analysis.comparison) && <ComparisonSection analysis={analysis} />}
      {isLocked ? (
        <ListCard>
          <ListRow
            icon={Lock}
            title="See more with Premium"
            subtitle="A written comparison, and your readiness over time"
            onPress={() => openUpgradeSheet("insights")}
          />
        </ListCard>
      ) : (
        <HistorySection history={analysis.history} />
      )}
    </>
  );
}
