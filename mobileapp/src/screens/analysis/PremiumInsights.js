import Lock from "lucide-react-native/icons/lock";
import { ListCard, ListRow } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { ComparisonSection } from "./ComparisonSection";
import { HistorySection } from "./HistorySection";

/** After a downgrade the history so far and a comparison already written stay readable. */
export function PremiumInsights({ analysis }) {
  const { isPremium, openUpgradeSheet } = useUpgrade();
  return (
    <>
      {(isPremium || analysis.comparison) && <ComparisonSection analysis={analysis} />}
      {analysis.history && <HistorySection history={analysis.history} />}
      {!isPremium && (
        <ListCard>
          <ListRow
            icon={Lock}
            title="See more with Premium"
            subtitle="A written comparison, and your readiness over time"
            onPress={() => openUpgradeSheet("insights")}
          />
        </ListCard>
      )}
    </>
  );
}
