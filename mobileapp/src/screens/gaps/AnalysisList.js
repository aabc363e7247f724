import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Target from "lucide-react-native/icons/target";
import { StyleSheet, View } from "react-native";
import {
  Card,
  EmptyState,
  IconTile,
  Pill,
  QueryView,
  ReadinessRing,
  Row,
  ScreenList,
  Text,
} from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { useAnalyses } from "../../hooks/useAnalyses";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { formatJobOrigin, formatStatusCounts } from "../analysis/analysisText";
import { SharedGaps } from "./SharedGaps";

const RING_SIZE = 60;

export function AnalysisList() {
  const analysesQuery = useAnalyses();
  const startAnalysis = useStartAnalysis();
  return (
    <QueryView
      padded
      query={analysesQuery}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          icon={Target}
          title="No jobs yet"
          message="Compare your resume with a job to see what you have and what's missing."
          action={{ label: "Start an analysis", onPress: startAnalysis }}
        />
      }
    >
      {({ items, activeId, sharedGaps }) => (
        <ScreenList
          data={items}
          extraData={activeId}
          keyExtractor={(analysis) => analysis.id}
          renderItem={({ item }) => (
            <AnalysisCard analysis={item} isActive={item.id === activeId} />
          )}
          ListHeaderComponent={
            items.length > 1 ? <SharedGaps gaps={sharedGaps} targetCount={items.length} /> : null
          }
        />
      )}
    </QueryView>
  );
}

function AnalysisCard({ analysis, isActive }) {
  const navigation = useNavigation();
  const hasScore = analysis.readiness !== null;
  return (
    <Card onPress={() => navigation.navigate("Analysis", { analysisId: analysis.id })}>
      <Row gap={SPACING.sm}>
        {hasScore ? (
          <ReadinessRing
            value={analysis.readiness}
            size={RING_SIZE}
            tone="primary"
            animated={false}
          />
        ) : (
          <IconTile icon={Target} size={RING_SIZE} />
        )}
        <View style={styles.text}>
          {isActive && (
            <Row>
              <Pill uppercase label="Your target" />
            </Row>
          )}
          <Text variant="heading" numberOfLines={3}>
            {analysis.title}
          </Text>
          <Text variant="caption" color="muted">
            {formatJobOrigin(analysis)}
          </Text>
          <Text variant="caption" color="muted">
            {hasScore ? formatStatusCounts(analysis.counts) : "No skills to compare yet"}
          </Text>
        </View>
        <ChevronRight size={18} color={COLORS.muted} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
