import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import Close from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { Banner, Chip, ChipGroup, ListCard, ListRow, Quote, SectionLabel } from "../../components";
import { SPACING } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";
import {
  useAnswerSuggestion,
  useRetrySuggestions,
  useSuggestions,
} from "../../hooks/useSuggestions";

const PENDING_MESSAGE = "AI is checking for anything we missed. You don't have to wait.";
const PARTIAL_MESSAGE = "We read all of this long document. AI double-checked only its first part.";

/**
 * What the language model proposes to add to a `document`. Renders nothing when there is no model
 * or nothing to answer.
 *
 * @param props.section Only the suggestions for this part of the document are shown.
 * @param props.describeItem Returns the line under a suggestion's name.
 */
export function Suggestions({ document, section, describeItem, style }) {
  const { data: suggestions } = useSuggestions(document);
  const isOffline = useIsOffline();
  if (!suggestions) return null;

  const { status, error, isPartial } = suggestions;
  const items = suggestions.items.filter((item) => item.section === section);
  const isPending = status === "pending" && !isOffline;
  const hasFailed = status === "failed" && !isOffline;
  const isCutShort = status === "done" && isPartial;
  if (items.length === 0 && !isPending && !hasFailed && !isCutShort) return null;

  return (
    <View style={[styles.section, style]}>
      {items.length > 0 && (
        <>
          <SectionLabel>Suggested by AI</SectionLabel>
          <ListCard>
            {items.map((item) => (
              <Suggestion
                key={item.id}
                document={document}
                item={item}
                detail={describeItem(item)}
              />
            ))}
          </ListCard>
        </>
      )}
      {isPending && <Banner icon={Sparkles} message={PENDING_MESSAGE} />}
      {hasFailed && <FailureBanner document={document} cause={error} />}
      {isCutShort && <Banner tone="neutral" message={PARTIAL_MESSAGE} />}
    </View>
  );
}

function FailureBanner({ document, cause }) {
  const retry = useRetrySuggestions(document);
  return (
    <Banner
      tone="neutral"
      icon={Sparkles}
      message={`What we found stands, but the double-check didn't finish. ${cause}`}
      action={{ label: "Try again", onPress: retry.mutate }}
    />
  );
}

function Suggestion({ document, item, detail }) {
  const answer = useAnswerSuggestion(document, item);
  const isDisabled = useIsOffline() || answer.isPending;

  return (
    <View>
      <ListRow title={item.name} subtitle={detail} />
      <Quote {...item.evidence} />
      <ChipGroup style={styles.actions}>
        <Chip
          icon={Plus}
          label="Add"
          aria-label={`Add ${item.name}`}
          disabled={isDisabled}
          onPress={() => answer.mutate({ isAccepted: true })}
        />
        <Chip
          icon={Close}
          label="Dismiss"
          aria-label={`Dismiss ${item.name}`}
          disabled={isDisabled}
          onPress={() => answer.mutate({ isAccepted: false })}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  actions: { paddingVertical: SPACING.xs },
});
