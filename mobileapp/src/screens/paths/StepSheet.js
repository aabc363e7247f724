import { useNavigation } from "@react-navigation/native";
import { isSwappable } from "@stepwell/rules/paths.js";
import Award from "lucide-react-native/icons/award";
import ExternalLink from "lucide-react-native/icons/external-link";
import Info from "lucide-react-native/icons/info";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { Banner, Button, ListRow, SectionLabel, Sheet, Text } from "../../components";
import { openLink } from "../../services/links";
import { joinFacts } from "../../utils/format";
import { formatStepFacts, formatStepHeading } from "./pathText";

export function StepSheet({ step, onSwap, onRemove, onClose }) {
  const navigation = useNavigation();
  const { course } = step;
  const canSwap = isSwappable(step) && !step.done;

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  const linkButton = course && !course.isRetired && (
    <Button
      requiresNetwork
      trailingIcon={ExternalLink}
      label={`Open on ${course.provider}`}
      onPress={() => openLink(course.url)}
    />
  );
  return (
    <Sheet title={step.title} footer={linkButton} onClose={onClose}>
      <Text variant="caption" color="muted">
        {joinFacts([formatStepHeading(step), formatStepFacts(step)])}
      </Text>
      {course?.isRetired && (
        <Banner
          tone="warning"
          message={`${course.provider} no longer offers this.`}
          action={canSwap && { label: "Replace it", onPress: onSwap }}
        />
      )}
      <Paragraph label="Why this step" text={step.reason} />
      <Paragraph label="What to do" text={step.brief} />
      <Paragraph label="AI tip" text={step.advice} />
      <View>
        {step.kind === "certification" && step.done && (
          <ListRow
            icon={Award}
            title="Add it to my certifications"
            onPress={() =>
              openScreen("CertificationForm", {
                courseId: course.id,
                name: step.title,
                issuer: course.provider,
              })
            }
          />
        )}
        {course && (
          <ListRow
            icon={Info}
            title="Details and price"
            onPress={() => openScreen("Course", { courseId: course.id })}
          />
        )}
        {canSwap && (
          <ListRow
            requiresNetwork
            icon={Repeat}
            title={course ? "Swap for another course" : "Look for a course"}
            onPress={onSwap}
          />
        )}
        <ListRow icon={Trash} tone="danger" title="Remove from my path" onPress={onRemove} />
      </View>
    </Sheet>
  );
}

function Paragraph({ label, text }) {
  if (!text) return null;
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <Text>{text}</Text>
    </View>
  );
}
