import { ArtworkTile } from '../../../components/gallery';
import { AppButton, GridList, QueryView, StatusView } from '../../../components/ui';
import { useArtWall } from '../../../hooks/useClasses';
import { useLayout } from '../../../hooks/useLayout';

export function ArtWallTab({ schoolClass }) {
  const query = useArtWall(schoolClass.id);
  const { isTablet } = useLayout();

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <QueryView query={query}>
      {(artworks) => (
        <GridList
          data={artworks}
          minItemWidth={isTablet ? 190 : 135}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ArtworkTile artwork={item} caption={item.authorNames.join(', ')} />
          )}
          ListEmptyComponent={
            <StatusView
              icon="images"
              title="The wall is ready"
              message="Every picture that your pupils finish goes up here."
            />
          }
          ListFooterComponent={
            query.hasNextPage ? (
              <AppButton
                title="Show older pictures"
                variant="text"
                loading={query.isFetchingNextPage}
                onPress={loadMore}
              />
            ) : null
          }
          onEndReached={loadMore}
        />
      )}
    </QueryView>
  );
}
