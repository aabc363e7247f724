import { FREE_COACH_MESSAGE_LIMIT } from "@stepwell/rules/plans.js";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import PenLine from "lucide-react-native/icons/pen-line";
import { Button, EmptyState, Pill, QueryView, RetryBanner, Screen } from "../../components";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCoachMessage, useCoachThread } from "../../hooks/useCoach";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { StarterQuestions } from "./StarterQuestions";

export function CoachScreen({ navigation }) {
  const threadQuery = useCoachThread();
  const { draft, setDraft, sendMessage, retryMessage, pendingText, lastReply, error } =
    useCoachMessage();
  const { remaining = null, isAvailable = true } = threadQuery.data ?? {};
  const isLimited = remaining !== null;
  useAnnouncement(lastReply && "The coach has replied");

  return (
    <Screen
      scroll={false}
      title="Coach"
      subtitle={isLimited ? `${FREE_COACH_MESSAGE_LIMIT} free messages a month` : undefined}
      action={
        isLimited && (
          <Pill tone={remaining > 0 ? "primary" : "warning"} label={`${remaining} left`} />
        )
      }
      header={
        <Button
          compact
          variant="tonal"
          icon={PenLine}
          label="Rewrite my resume"
          onPress={() => navigation.navigate("Rewrite")}
        />
      }
      footer={
        <>
          <RetryBanner error={error} onRetry={retryMessage} />
          <Composer
            text={draft}
            isSending={pendingText !== null}
            isAvailable={isAvailable}
            onChange={setDraft}
            onSend={sendMessage}
          />
        </>
      }
    >
      <QueryView
        padded
        query={threadQuery}
        isEmpty={({ messages }) => messages.length === 0 && !pendingText}
        empty={
          isAvailable ? (
            <StarterQuestions onAsk={sendMessage} />
          ) : (
            <EmptyState
              icon={MessageCircleOff}
              tone="neutral"
              title="The coach is unavailable"
              message="No AI service is connected. Your gaps, courses and goals all still work."
            />
          )
        }
      >
        {({ messages }) => (
          <MessageList
            messages={messages}
            pendingText={pendingText}
            isLoadingEarlier={threadQuery.isFetchingNextPage}
            onLoadEarlier={threadQuery.hasNextPage ? threadQuery.fetchNextPage : null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
