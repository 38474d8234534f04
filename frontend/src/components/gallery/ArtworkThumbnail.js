import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../stores/sessionStore';
import { colors } from '../../styles';
import { loadThumbnailUri } from '../../sync/artworkFiles';
import { Icon } from '../ui';

/** A decorative square. It is available offline once it has been shown. */
export function ArtworkThumbnail({ artwork, size = '100%', style }) {
  const userId = useCurrentUser().id;
  const { data: uri, isFetching } = useQuery({
    queryKey: ['artworkFile', 'thumbnail', artwork.id],
    queryFn: () => loadThumbnailUri(userId, artwork.id),
    persister: undefined,
    staleTime: Infinity,
  });
  return (
    <View aria-hidden style={[styles.paper, { width: size }, style]}>
      {uri && <Image source={{ uri }} style={styles.image} />}
      {!uri && isFetching && <ActivityIndicator color={colors.inputBorder} />}
      {!uri && !isFetching && <Icon name="image-outline" size={32} color={colors.inputBorder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  image: { width: '100%', height: '100%' },
});
