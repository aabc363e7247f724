const DETOURS = [
  { firstYears: 1, lastYears: 1.5, likelihood: "high" },
  { firstYears: 2, lastYears: 2, likelihood: "low" },
];

export function buildReply({ targetRole, neighbouringRoles }) {
  const directRoute = {
    steps: [{ role: targetRole, years: 1.5 }],
    likelihood: "medium",
    reason: "Sample route: close your gaps where you are, then apply.",
  };
  const detours = neighbouringRoles.slice(0, DETOURS.length).map((role, index) => ({
    steps: [
      { role, years: DETOURS[index].firstYears },
      { role: targetRole, years: DETOURS[index].lastYears },
    ],
    likelihood: DETOURS[index].likelihood,
    reason: `Sample route: build experience as ${role} first.`,
  }));
  return { trajectories: [directRoute, ...detours] };
}
