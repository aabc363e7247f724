import { useEffect } from "react";
import { Banner, Card, RetryBanner, SectionLabel, Text } from "../../components";
import { useRequestComparison } from "../../hooks/useAnalyses";
import { useIsOffline } from "../../hooks/useIsOffline";

export function ComparisonSection({ analysis }) {
  return (
    <>
      <SectionLabel large>How you compare</SectionLabel>
      {analysis.comparison ? (
        <Card>
          <Text>{analysis.comparison}</Text>
          <Text variant="caption" color="muted">
            Written by AI from the chart above.
          </Text>
        </Card>
      ) : (
        // A correction made while the model writes outdates its reply, so it starts a new request.
        <PendingComparison
          key={`${analysis.title} ${analysis.totalHours}`}
          analysisId={analysis.id}
        />
      )}
    </>
  );
}

function PendingComparison({ analysisId }) {
  const { mutate: requestComparison, error } = useRequestComparison();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) requestComparison(analysisId);
  }, [analysisId, isOffline, requestComparison]);

  if (isOffline) return <Banner message="Offline. The comparison is written once you reconnect." />;
  if (error) return <RetryBanner error={error} onRetry={() => requestComparison(analysisId)} />;
  return (
    <Card aria-busy>
      <Text color="muted">Writing your comparison…</Text>
    </Card>
  );
}
