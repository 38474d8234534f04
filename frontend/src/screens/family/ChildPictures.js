import { useNavigation } from '@react-navigation/native';
import { ArtworkGrid, ArtworkTile } from '../../components/gallery';
import { AppButton, Grid, QueryView, Screen, Section, TipCard } from '../../components/ui';
import { useArtworks } from '../../hooks/useArtworks';
import { useChildSummary } from '../../hooks/useFamily';
import { useLayout } from '../../hooks/useLayout';

export function RecentPictures({ childId }) {
  const navigation = useNavigation();
  const { artworks, totalCount, query } = useArtworks(childId);
  const { isTablet, getColumnCount } = useLayout();
  const columnCount = isTablet ? getColumnCount(170) : 2;
  const shownArtworks = artworks.slice(0, Math.max(4, columnCount));
  const seeAllButton = (
    <AppButton
      title="See all"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('ChildPictures', { childId })}
    />
  );

  function renderPictures() {
    if (totalCount === 0)
      return (
        <TipCard
          icon="images"
          tone="gray"
          message="Finished pictures show here, each with its replay."
        />
      );
    return (
      <Grid columnCount={columnCount}>
        {shownArtworks.map((artwork) => (
          <ArtworkTile key={artwork.id} artwork={artwork} />
        ))}
      </Grid>
    );
  }

  return (
    <Section title="Pictures" action={totalCount > shownArtworks.length && seeAllButton}>
      <QueryView query={query}>{renderPictures}</QueryView>
    </Section>
  );
}

export function ChildPicturesScreen({ route }) {
  const { childId } = route.params;
  const child = useChildSummary(childId).data?.child;
  return (
    <Screen
      title={child ? `${child.displayName}'s pictures` : 'Pictures'}
      back="arrow"
      variant="fixed"
    >
      <ArtworkGrid ownerId={childId} />
    </Screen>
  );
}
