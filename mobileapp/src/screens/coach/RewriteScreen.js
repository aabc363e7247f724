import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import PenLine from "lucide-react-native/icons/pen-line";
import Target from "lucide-react-native/icons/target";
import {
  Button,
  Card,
  Divider,
  EaseIn,
  EmptyState,
  QueryView,
  RetryBanner,
  Screen,
  Text,
} from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { useActiveAnalysis, useAnalyses, useAnalysis } from "../../hooks/useAnalyses";
import { useCreateRewrite, useRewrites } from "../../hooks/useCoach";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { copyText } from "../../services/clipboard";

export function RewriteScreen() {
  const analysesQuery = useAnalyses();
  const rewritesQuery = useRewrites();
  const startAnalysis = useStartAnalysis();
  const analysis = useActiveAnalysis();
  const isResumeDeleted = useAnalysis(analysis?.id).data?.isFrozen;
  const canRewrite = Boolean(analysis) && !isResumeDeleted;
  const rewrite = rewritesQuery.data?.items.find(({ analysisId }) => analysisId === analysis?.id);

  return (
    <Screen
      title="Rewrite my resume"
      subtitle={analysis && `For ${analysis.title}`}
      footer={canRewrite && <RewriteButton analysisId={analysis.id} isRepeat={Boolean(rewrite)} />}
    >
      {canRewrite ? (
        <QueryView
          query={rewritesQuery}
          isEmpty={() => !rewrite}
          empty={
            <EmptyState
              icon={PenLine}
              title="Same facts, stronger words"
              message="Get a before and after for the lines that matter most to this job, with no invented numbers, employers or skills."
            />
          }
        >
          {() => <SuggestionList suggestions={rewrite.suggestions} />}
        </QueryView>
      ) : (
        <QueryView query={analysesQuery}>
          {() => (
            <EmptyState
              icon={Target}
              title={analysis ? "Add your resume first" : "Pick a target first"}
              message="Suggestions come from your resume and the job you're aiming for."
              action={{ label: "Get started", requiresNetwork: true, onPress: startAnalysis }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

function RewriteButton({ analysisId, isRepeat }) {
  const { isPremium } = useUpgrade();
  const { mutate, isPending, error } = useCreateRewrite();
  const requestRewrite = () => mutate(analysisId);
  return (
    <>
      <RetryBanner error={error} onRetry={requestRewrite} />
      <Button
        requiresNetwork
        icon={isPremium ? PenLine : Lock}
        label={isRepeat ? "Suggest again" : "Suggest rewrites"}
        loading={isPending}
        onPress={requestRewrite}
      />
    </>
  );
}

function SuggestionList({ suggestions }) {
  return (
    <EaseIn>
      <Text variant="caption" color="muted">
        Written by AI. Use a line only if it's true of you.
      </Text>
      {suggestions.map(({ before, after }, index) => (
        <Card key={before}>
          <Text variant="overline" color="muted">
            Before
          </Text>
          <Text color="muted">{before}</Text>
          <Divider />
          <Text variant="overline" color="success">
            After
          </Text>
          <Text selectable variant="bodyStrong">
            {after}
          </Text>
          <Button
            compact
            variant="tonal"
            icon={Copy}
            label="Copy"
            aria-label={`Copy suggestion ${index + 1}`}
            onPress={() => copyText(after)}
          />
        </Card>
      ))}
    </EaseIn>
  );
}
