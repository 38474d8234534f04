import { useIsOnline } from '../../hooks/useIsOnline';
import { LoadingView, OfflineView, StatusView } from './StatusView';

/** Renders `children(data)` once `query` has data, cached or fresh, and its status until then. */
export function QueryView({ query, offlineMessage, children }) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline && !query.isFetching) return <OfflineView message={offlineMessage} />;
  if (!query.isError) return <LoadingView />;
  return (
    <StatusView
      icon="alert-circle"
      tone="amber"
      title="That didn't load"
      message={query.error.message}
      actionTitle="Try again"
      onAction={() => query.refetch()}
    />
  );
}
