import { ErrorState } from './ErrorState.jsx';
import { Skeleton } from './Skeleton.jsx';

/** Stands in for the data of a `query` that is loading or has failed. */
export function QueryPlaceholder({ query }) {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}
