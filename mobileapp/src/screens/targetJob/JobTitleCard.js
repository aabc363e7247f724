import CircleCheck from "lucide-react-native/icons/circle-check";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Divider, IconButton, Row, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { RenameJobSheet } from "./RenameJobSheet";

export function JobTitleCard({ job }) {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card>
      <Row>
        <View style={styles.text}>
          <Text variant="overline" color="muted">
            Job title
          </Text>
          <Text variant="title">{job.title}</Text>
          {Boolean(job.employer) && (
            <Text variant="caption" color="muted">
              {job.employer}
            </Text>
          )}
        </View>
        <IconButton
          variant="plain"
          icon={Pencil}
          label="Edit the title"
          onPress={() => setIsRenaming(true)}
          style={styles.editButton}
        />
      </Row>
      {job.sourceUrl && (
        <>
          <Divider />
          <Row>
            <Link size={16} color={COLORS.muted} />
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.text}>
              {job.sourceUrl.replace(/^https?:\/\//, "")}
            </Text>
            <CircleCheck size={18} color={COLORS.success} />
          </Row>
        </>
      )}
      {isRenaming && (
        <RenameJobSheet jobId={job.id} title={job.title} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  editButton: { marginRight: -SPACING.xs },
});
