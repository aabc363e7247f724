import { memo, useEffect, useRef } from "react";
import { ActivityIndicator } from "react-native";
import { Button, Row, ScreenList, Text } from "../../components";
import { COLORS } from "../../constants/theme";
import { AssistantBubble, UserBubble } from "./MessageBubbles";

const CHAT_SCROLLING = { startRenderingFromBottom: true };

function getMessageKey({ requestId, role }) {
  return `${requestId} ${role}`;
}

function buildPendingExchange(text) {
  return [
    { requestId: "pending", role: "user", text },
    { requestId: "pending", role: "assistant", text: null },
  ];
}

function renderMessage({ item: { role, text } }) {
  if (role === "user") return <UserBubble text={text} />;
  return (
    <AssistantBubble text={text}>
      {text === null && (
        <Row>
          <ActivityIndicator aria-hidden color={COLORS.primary} />
          <Text color="muted">Thinking…</Text>
        </Row>
      )}
    </AssistantBubble>
  );
}

/** Memoised, because the screen renders again on each keystroke. */
export const MessageList = memo(function MessageList({
  messages,
  pendingText,
  isLoadingEarlier,
  onLoadEarlier,
}) {
  const listRef = useRef(null);
  const scrolledKeyRef = useRef(null);
  const items = pendingText ? [...messages, ...buildPendingExchange(pendingText)] : messages;
  const newestKey = getMessageKey(items.at(-1));
  const newestQuestionIndex = items.length - 2;

  // Scrolling to the question, not the end, lets a long reply be read from its start.
  useEffect(() => {
    // Loading earlier messages changes the index but must not scroll.
    if (scrolledKeyRef.current === newestKey) return;
    scrolledKeyRef.current = newestKey;
    listRef.current?.scrollToIndex({ index: newestQuestionIndex, animated: false });
  }, [newestKey, newestQuestionIndex]);

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={getMessageKey}
      getItemType={({ role }) => role}
      renderItem={renderMessage}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={CHAT_SCROLLING}
      ListHeaderComponent={
        onLoadEarlier && (
          <Button
            compact
            requiresNetwork
            variant="plain"
            label="Show earlier messages"
            loading={isLoadingEarlier}
            onPress={onLoadEarlier}
          />
        )
      }
    />
  );
});
