import { Screen } from "../../components";
import { ResumeList } from "../resumes/ResumeList";

export function ResumesScreen() {
  return (
    <Screen title="Your resumes" scroll={false}>
      <ResumeList />
    </Screen>
  );
}
