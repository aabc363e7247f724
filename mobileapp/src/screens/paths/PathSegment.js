import { useRoute } from "@react-navigation/native";
import { QueryView, ScreenScrollView, Skeleton } from "../../components";
import { usePath, usePaths } from "../../hooks/usePaths";
import { NoPath } from "./NoPath";
import { PathHeading } from "./PathHeading";
import { PathReport } from "./PathReport";

/** Learn's "My path": the path in the route's `pathId`, or else the current one. */
export function PathSegment() {
  const { params } = useRoute();
  const pathsQuery = usePaths();
  const { items: summaries = [], currentId } = pathsQuery.data ?? {};
  const findSummary = (pathId) => summaries.find(({ id }) => id === pathId);
  const summary = findSummary(params?.pathId) ?? findSummary(currentId);
  const pathQuery = usePath(summary?.id);

  return (
    <ScreenScrollView key={summary?.id}>
      <QueryView
        query={pathsQuery}
        loading={<Skeleton hero />}
        isEmpty={() => !summary}
        empty={<NoPath />}
      >
        {() => (
          <>
            <PathHeading summary={summary} summaries={summaries} />
            <QueryView query={pathQuery} loading={<Skeleton hero />}>
              {(path) => <PathReport path={path} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}
