import Plus from "lucide-react-native/icons/plus";
import { Fragment, useState } from "react";
import { View } from "react-native";
import { Button, Card, Chip, ChipGroup, SectionLabel, SkillPicker, Text } from "../../components";
import { useAddRequirement } from "../../hooks/useTargetJobs";
import { IMPORTANCE_OPTIONS } from "./importanceOptions";
import { JobCredentials } from "./JobCredentials";
import { RequirementSheet } from "./RequirementSheet";

function groupByImportance(requirements) {
  return IMPORTANCE_OPTIONS.map(({ value, label }) => ({
    label,
    requirements: requirements.filter((requirement) => requirement.importance === value),
  })).filter((group) => group.requirements.length > 0);
}

export function RequirementsCard({ job }) {
  const addRequirement = useAddRequirement(job.id);
  const [openId, setOpenId] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const openRequirement = job.requiredSkills.find(({ id }) => id === openId);

  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          What this job asks for
        </Text>
        {job.requiredSkills.length > 0 && (
          <Text variant="caption" color="muted">
            Tap a skill to change or remove it
          </Text>
        )}
      </View>
      {groupByImportance(job.requiredSkills).map(({ label, requirements }) => (
        <Fragment key={label}>
          <SectionLabel>{label}</SectionLabel>
          <ChipGroup>
            {requirements.map(({ id, name, typical }) => (
              <Chip
                key={id}
                label={typical && job.hasPosting ? `${name} (typical)` : name}
                onPress={() => setOpenId(id)}
              />
            ))}
          </ChipGroup>
        </Fragment>
      ))}
      <Button
        variant="tonal"
        compact
        icon={Plus}
        label="Add a skill"
        loading={addRequirement.isPending}
        requiresNetwork
        onPress={() => setIsAdding(true)}
      />
      {job.credentials.length > 0 && <JobCredentials job={job} />}

      {openRequirement && (
        <RequirementSheet
          jobId={job.id}
          requirement={openRequirement}
          onClose={() => setOpenId(null)}
        />
      )}
      <SkillPicker
        visible={isAdding}
        addedIds={job.requiredSkills.flatMap(({ anyOf }) => anyOf.map((skill) => skill.skillId))}
        onSelect={(skill) => addRequirement.mutate({ skillId: skill.id })}
        onClose={() => setIsAdding(false)}
      />
    </Card>
  );
}
