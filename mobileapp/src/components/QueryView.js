import { ScreenScrollView } from "./Screen";
import { Skeleton } from "./Skeleton";
import { ErrorState, LockedState, NotFoundState, OfflineState } from "./States";

function renderFallback({ query, loading = <Skeleton />, locked, isEmpty, empty }) {
  const { data, error } = query;
  if (error?.status === 402) {
    return locked ?? <LockedState feature={error.feature} message={error.message} />;
  }
  if (error?.status === 404) return <NotFoundState />;
  if (data !== undefined) return isEmpty?.(data) ? empty : null;
  if (query.isPaused) return <OfflineState />;
  if (error) return <ErrorState error={error} onRetry={query.refetch} />;
  return loading;
}

/**
 * Calls `children(data)` once `query` has data, cached data included, and otherwise shows its
 * loading, offline, error or locked state.
 *
 * @param props.isEmpty `(data) => boolean`; when true the `empty` element is shown.
 * @param props.loading An element in place of the default Skeleton.
 * @param props.locked An element in place of the default LockedState for a 402.
 * @param props.padded Gives those states the page's gutters, inside a `<Screen scroll={false}>`.
 */
export function QueryView({ children, padded = false, ...stateProps }) {
  const fallback = renderFallback(stateProps);
  if (!fallback) return children(stateProps.query.data);
  return padded ? <ScreenScrollView>{fallback}</ScreenScrollView> : fallback;
}
