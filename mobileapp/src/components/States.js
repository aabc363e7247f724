import Inbox from "lucide-react-native/icons/inbox";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { useUpgrade } from "../context/UpgradeContext";
import { getErrorMessage } from "../services/apiError";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** @param props.action The props of the Button that says what to do next. */
export function EmptyState({ icon = Inbox, tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text centered role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </Text>
      <Text centered color="muted" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({ title = "That didn't load", error, onRetry }) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={onRetry && { label: "Try again", variant: "tonal", onPress: onRetry }}
    />
  );
}

export function NotFoundState() {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="This is no longer here"
      message="It may have been deleted. Go back to see what you have now."
    />
  );
}

export function OfflineState() {
  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title="You're offline"
      message="This isn't saved on your phone yet. It will load as soon as you reconnect."
    />
  );
}

/** @param props.feature The premium feature that the upgrade sheet names. */
export function LockedState({ feature, title = "Part of Premium", message, icon = Lock }) {
  const { openUpgradeSheet } = useUpgrade();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: "See Premium", onPress: () => openUpgradeSheet(feature) }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.xs },
  message: { maxWidth: 320 },
  action: { minWidth: 200, maxWidth: "100%", marginTop: SPACING.sm },
});
