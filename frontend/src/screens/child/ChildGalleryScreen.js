import { StyleSheet } from 'react-native';
import { ChildMessage } from '../../components/child';
import { ArtworkGrid, ArtworkThumbnail, getArtworkParams } from '../../components/gallery';
import { radii } from '../../styles';
import { getTileGradient } from '../../styles/childColors';
import { ChildTabScreen } from './ChildTabScreen';
import { PictureTile } from './PictureTile';

export function ChildGalleryScreen({ navigation }) {
  const renderTile = (artwork) => (
    <PictureTile
      gradient={getTileGradient(Date.parse(artwork.createdAt))}
      label={artwork.title}
      onPress={() => navigation.navigate('Artwork', getArtworkParams(artwork))}
    >
      <ArtworkThumbnail artwork={artwork} style={styles.thumbnail} />
    </PictureTile>
  );
  const emptyView = (
    <ChildMessage
      text="Draw a picture, and it will hang here!"
      button={{
        icon: 'brush',
        label: 'Pick a picture',
        onPress: () => navigation.navigate('Home'),
      }}
    />
  );
  return (
    <ChildTabScreen title="My pictures" variant="fixed">
      <ArtworkGrid renderTile={renderTile} emptyView={emptyView} />
    </ChildTabScreen>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radii.card } });
