import { Quote, SectionLabel, Text } from "../../components";

/** Shows where a requirement comes from: the posting's lines, the role, or the user. */
export function JobEvidence({ requirement: { evidence, typical } }) {
  return (
    <>
      <SectionLabel>The job says</SectionLabel>
      {evidence.map((quote, index) => (
        <Quote key={index} {...quote} />
      ))}
      {evidence.length === 0 && (
        <Text color="muted">
          {typical
            ? "Typical for this role; not taken from a posting."
            : "You added this skill to the job."}
        </Text>
      )}
    </>
  );
}
