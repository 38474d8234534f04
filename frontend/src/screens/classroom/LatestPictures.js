import { useNavigation } from '@react-navigation/native';
import { ArtworkTile } from '../../components/gallery';
import { AppButton, Grid, Section } from '../../components/ui';
import { useArtWall } from '../../hooks/useClasses';
import { useLayout } from '../../hooks/useLayout';

/** One row of the class's art wall. */
export function LatestPictures({ overview: { id: classId, name } }) {
  const navigation = useNavigation();
  const columnCount = useLayout().getColumnCount(150);
  const artworks = useArtWall(classId).data?.slice(0, columnCount);
  if (!artworks) return null;
  return (
    <Section
      title={`New from ${name}`}
      action={
        <AppButton
          title="See all"
          aria-label={`Art wall of ${name}`}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Class', { classId, tab: 'art' })}
        />
      }
    >
      <Grid columnCount={columnCount}>
        {artworks.map((artwork) => (
          <ArtworkTile
            key={artwork.id}
            artwork={artwork}
            caption={artwork.authorNames.join(', ')}
          />
        ))}
      </Grid>
    </Section>
  );
}
