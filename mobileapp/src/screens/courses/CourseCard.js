import { formatCoursePrice, isFreeForUser } from "@stepwell/rules/coursePrices.js";
import { StyleSheet, View } from "react-native";
import { Card, Pill, Row, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { formatCourseFacts } from "./courseText";
import { ProviderTile } from "./ProviderTile";
import { SaveCourseButton } from "./SaveCourseButton";

/** @param props.coveredGaps The analysis items that the course teaches. */
export function CourseCard({ course, coveredGaps = [], isSaved = false, onPress, onSavedChange }) {
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <Row gap={10} style={styles.heading}>
          <ProviderTile initials={course.providerInitials} color={course.providerColor} />
          <View style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={3}>
              {course.title}
            </Text>
            <Text variant="caption" color="muted">
              {formatCourseFacts(course)}
            </Text>
          </View>
        </Row>
        <Row wrap gap={6}>
          <PricePill course={course} />
          <CoveredGapsPill gaps={coveredGaps} />
        </Row>
      </Card>
      {onSavedChange && (
        <SaveCourseButton
          variant="plain"
          title={course.title}
          isSaved={isSaved}
          onChange={onSavedChange}
          style={styles.saveButton}
        />
      )}
    </View>
  );
}

function PricePill({ course }) {
  if (course.isRetired) return <Pill tone="neutral" label="No longer offered" />;
  const paidTone = course.cost === null ? "neutral" : "primary";
  return (
    <Pill tone={isFreeForUser(course) ? "success" : paidTone} label={formatCoursePrice(course)} />
  );
}

function CoveredGapsPill({ gaps }) {
  if (gaps.length === 0) return null;
  if (gaps.length === 1) return <Pill tone={gaps[0].status} label={`Gap: ${gaps[0].name}`} />;
  return <Pill tone="warning" label={`Covers ${gaps.length} of your gaps`} />;
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  heading: { alignItems: "flex-start", paddingRight: SPACING.xxl },
  text: { flex: 1 },
  saveButton: { position: "absolute", top: 2, right: SPACING.xxs },
});
