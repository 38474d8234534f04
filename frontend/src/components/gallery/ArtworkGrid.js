import { useFocusEffect } from '@react-navigation/native';
import { useArtworks } from '../../hooks/useArtworks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { AppButton, AppText, GridList, QueryView, StatusView } from '../ui';
import { ArtworkTile } from './ArtworkTile';

const DEFAULT_EMPTY_VIEW = <StatusView icon="images" title="No pictures yet" />;

function NextPageStatus({ query, onLoadMore }) {
  if (!useIsOnline()) {
    return (
      <AppText variant="small" muted centered>
        Older pictures will load when you're back online.
      </AppText>
    );
  }
  return (
    <AppButton
      title="Show older pictures"
      variant="text"
      loading={query.isFetching}
      onPress={onLoadMore}
    />
  );
}

/** The paged gallery of `ownerId` (default: the active user), for a 'fixed' Screen. */
export function ArtworkGrid({
  ownerId,
  header,
  emptyView = DEFAULT_EMPTY_VIEW,
  renderTile = (artwork) => <ArtworkTile artwork={artwork} />,
}) {
  const { artworks, query, loadMore, refetchIfStale } = useArtworks(ownerId);
  const { isTablet } = useLayout();
  useFocusEffect(refetchIfStale);

  return (
    <GridList
      data={artworks}
      minItemWidth={isTablet ? 210 : 135}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderTile(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyView}</QueryView>}
      ListFooterComponent={
        query.hasNextPage ? <NextPageStatus query={query} onLoadMore={loadMore} /> : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
    />
  );
}
