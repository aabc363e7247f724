import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stepwell/rules/text.js";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Route from "lucide-react-native/icons/route";
import Sliders from "lucide-react-native/icons/sliders-horizontal";
import Target from "lucide-react-native/icons/target";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, ListRow, Row, SectionLabel, Sheet, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { DeletePathDialog, RebuildPathDialog } from "./PathDialogs";
import { usePathAccess } from "./usePathAccess";

/** The job's title and the path's menu. `summaries` are all of the user's paths. */
export function PathHeading({ summary, summaries }) {
  const { isPremium, offerUpgrade } = usePathAccess();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  function startRebuild() {
    setOverlay(isPremium ? "rebuild" : null);
    if (!isPremium) offerUpgrade();
  }

  return (
    <Row style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
        {summary.title}
      </Text>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label="Path options"
        onPress={() => setOverlay("menu")}
      />
      {overlay === "menu" && (
        <PathMenu
          summary={summary}
          otherSummaries={summaries.filter(({ id }) => id !== summary.id)}
          onRebuild={startRebuild}
          onDelete={() => setOverlay("delete")}
          onClose={closeOverlay}
        />
      )}
      {overlay === "rebuild" && <RebuildPathDialog summary={summary} onClose={closeOverlay} />}
      {overlay === "delete" && <DeletePathDialog summary={summary} onClose={closeOverlay} />}
    </Row>
  );
}

function PathMenu({ summary: { analysisId }, otherSummaries, onRebuild, onDelete, onClose }) {
  const navigation = useNavigation();

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet title="This path" onClose={onClose}>
      <View>
        {analysisId && (
          <>
            <ListRow
              icon={Target}
              title="See the gap analysis"
              onPress={() => openScreen("Analysis", { analysisId })}
            />
            <ListRow
              requiresNetwork
              icon={RefreshCw}
              title="Plan it again"
              subtitle="From today's levels and preferences"
              onPress={onRebuild}
            />
          </>
        )}
        <ListRow
          icon={Sliders}
          title="Course preferences"
          subtitle="Budget, providers and subscriptions"
          onPress={() => openScreen("CoursePreferences")}
        />
        <ListRow icon={Trash} tone="danger" title="Delete" onPress={onDelete} />
        {otherSummaries.length > 0 && <SectionLabel>Your other paths</SectionLabel>}
        {otherSummaries.map(({ id, title, doneCount, stepCount }) => (
          <ListRow
            key={id}
            icon={Route}
            title={title}
            subtitle={`${doneCount} of ${formatCount(stepCount, "step")} done`}
            onPress={() => navigation.setParams({ pathId: id })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -SPACING.xxs, marginBottom: -SPACING.xs },
  title: { flex: 1, paddingVertical: SPACING.xxs },
});
