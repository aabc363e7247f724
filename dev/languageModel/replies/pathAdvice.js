export function buildReply({ jobTitle, steps, projectDraft }) {
  const advice = `Sample advice: note one thing from this step to bring up in a ${jobTitle} interview.`;
  return {
    steps: steps.map(({ number }) => ({ number, advice })),
    projectBrief: projectDraft,
  };
}
