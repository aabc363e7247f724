import { Text } from "../../components";

export function MedianNote({ trajectories }) {
  const sources = [...new Set(trajectories.flatMap(({ medianSource }) => medianSource ?? []))];
  return (
    <Text variant="caption" color="muted">
      {sources.length > 0
        ? `The median is how long a step up took people who made one, in any field. It isn't your chance of making it, and sideways moves have none. Source: ${sources.join("; ")}.`
        : "We have a median time only for a clear step up in rank, so none applies here."}
    </Text>
  );
}
