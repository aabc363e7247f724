import { MAX_COACH_MESSAGE_LENGTH } from "@stepwell/rules/schemas/coach.js";
import { formatCount } from "@stepwell/rules/text.js";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet } from "react-native";
import { IconButton, Row, TextField } from "../../components";
import { SPACING } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";

const LONG_MESSAGE_LENGTH = 45;

function getPlaceholder({ isOffline, isAvailable }) {
  if (isOffline) return "Offline. Reconnect to send.";
  return isAvailable ? "Ask about your career" : "The coach is unavailable";
}

/** While `isSending`, the text shows in the thread instead, and it comes back if sending fails. */
export function Composer({ text, isSending, isAvailable, onChange, onSend }) {
  const isOffline = useIsOffline();
  const message = text.trim();
  const excessLength = message.length - MAX_COACH_MESSAGE_LENGTH;
  const isEditable = isAvailable && !isSending;
  const isLong = !isSending && text.length > LONG_MESSAGE_LENGTH;
  return (
    <Row style={styles.composer}>
      <TextField
        multiline
        aria-label="Message"
        placeholder={getPlaceholder({ isOffline, isAvailable })}
        editable={isEditable}
        value={isSending ? "" : text}
        error={excessLength > 0 ? `${formatCount(excessLength, "character")} too long` : undefined}
        onChange={onChange}
        style={styles.field}
        inputStyle={[styles.input, isLong && styles.expandedInput]}
      />
      <IconButton
        variant="primary"
        icon={ArrowUp}
        label="Send"
        disabled={!isEditable || isOffline || message === "" || excessLength > 0}
        onPress={() => onSend(message)}
        style={styles.sendButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: "flex-end" },
  field: { flex: 1 },
  input: { minHeight: 52, maxHeight: 120 },
  expandedInput: { minHeight: 96 },
  sendButton: { marginBottom: SPACING.xxs },
});
