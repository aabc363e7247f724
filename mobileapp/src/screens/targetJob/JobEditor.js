import { NO_REQUIREMENTS_MESSAGE } from "@stepwell/rules/limits.js";
import { useState } from "react";
import { Banner, EaseIn, RolePicker } from "../../components";
import { useUpdateTargetJob } from "../../hooks/useTargetJobs";
import { JobSuggestions } from "../suggestions/JobSuggestions";
import { JobTitleCard } from "./JobTitleCard";
import { RequirementsCard } from "./RequirementsCard";

function getCoverageNotice({ hasPosting, isThin, requiredSkills }) {
  if (requiredSkills.length === 0) return NO_REQUIREMENTS_MESSAGE;
  if (!hasPosting)
    return "These skills are typical for the role. A real posting may ask for others.";
  if (!isThin) return null;
  return requiredSkills.some((requirement) => requirement.typical)
    ? "This posting is thin on skills, so we added some that are typical for the role."
    : "This posting is thin on skills. Pick a role to add its typical ones.";
}

/** A job's title and requirements. Each change is saved as it is made. */
export function JobEditor({ job }) {
  const updateJob = useUpdateTargetJob(job.id);
  const [isPickingRole, setIsPickingRole] = useState(false);
  const notice = getCoverageNotice(job);

  function selectRole(role) {
    updateJob.mutate({ roleId: role.id, title: job.hasPosting ? job.title : role.name });
  }

  return (
    <>
      <EaseIn>
        <JobTitleCard job={job} />
      </EaseIn>
      {notice && (
        <Banner
          message={notice}
          action={{
            label: job.roleId ? "Change role" : "Pick a role",
            onPress: () => setIsPickingRole(true),
          }}
        />
      )}
      <EaseIn index={1}>
        <RequirementsCard job={job} />
      </EaseIn>
      <JobSuggestions targetJobId={job.id} />
      <RolePicker
        visible={isPickingRole}
        onSelect={selectRole}
        onClose={() => setIsPickingRole(false)}
      />
    </>
  );
}
