import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { AppText, Surface, Tag } from '../ui';
import { ArtworkThumbnail } from './ArtworkThumbnail';

export const formatArtworkDate = (createdAt) => format(createdAt, 'd MMMM yyyy');

/** The params of the Artwork route. They are flat, so that they survive a reload on the web. */
export function getArtworkParams({ id, title, createdAt, userId }) {
  return { id, title, createdAt, userId };
}

/** Opens the Artwork route unless `onPress` is given. */
export function ArtworkTile({ artwork, caption = formatArtworkDate(artwork.createdAt), onPress }) {
  const navigation = useNavigation();
  const openArtwork = () => navigation.navigate('Artwork', getArtworkParams(artwork));
  const label = [artwork.title, caption, artwork.isUnsent && 'not synced'].filter(Boolean);
  return (
    <Surface variant="flush" label={label.join(', ')} onPress={onPress ?? openArtwork}>
      <ArtworkThumbnail artwork={artwork} />
      {artwork.isUnsent && (
        <Tag label="Not synced" icon="cloud-offline" tone="amber" style={styles.tag} />
      )}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {artwork.title}
        </AppText>
        <AppText variant="caption" muted numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  text: { padding: spacing.md, borderTopWidth: 1, borderColor: colors.track },
});
