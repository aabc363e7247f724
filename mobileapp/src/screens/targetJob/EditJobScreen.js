import { Button, QueryView, Screen } from "../../components";
import { useTargetJob } from "../../hooks/useTargetJobs";
import { JobEditor } from "./JobEditor";

export function EditJobScreen({ route, navigation }) {
  const jobQuery = useTargetJob(route.params.targetJobId);
  return (
    <Screen
      title="Edit the job"
      subtitle="Your score follows each change"
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <QueryView query={jobQuery}>{(job) => <JobEditor job={job} />}</QueryView>
    </Screen>
  );
}
