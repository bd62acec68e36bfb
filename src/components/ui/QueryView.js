import { getErrorMessage } from '../../utils/errors';
import { ErrorView } from './ErrorView';
import { SkeletonList } from './SkeletonList';

/**
 * Renders cached data whenever there is any, even if the last refetch failed.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} [props.skeleton]
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryView({ query, skeleton, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused' || query.error?.code === 'network') {
    return (
      <ErrorView
        icon="cloud-offline-outline"
        title="No connection"
        message="This will load as soon as you’re back online."
        onRetry={query.refetch}
      />
    );
  }
  if (query.error) {
    return <ErrorView message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return skeleton ?? <SkeletonList />;
}
