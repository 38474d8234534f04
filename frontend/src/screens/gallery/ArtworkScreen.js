import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { DrawingReplay } from '../../components/canvas';
import { useSpokenText } from '../../components/child';
import { ArtworkThumbnail, formatArtworkDate } from '../../components/gallery';
import {
  AppButton,
  formatCount,
  ListGroup,
  ListRow,
  Screen,
  Surface,
  TipCard,
} from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { sizes, spacing } from '../../styles';
import { loadDrawing } from '../../sync/artworkFiles';
import { useOutboxItems } from '../../sync/outbox';
import { ArtworkActions } from './ArtworkActions';

const SIDE_COLUMN_WIDTH = 320;

// The params can come from an edited link.
const paramsSchema = z.object({
  id: z.string(),
  title: z.string().catch('Picture'),
  createdAt: z.iso.datetime().optional().catch(undefined),
  userId: z.uuid().optional().catch(undefined),
});

function DrawingStatus({ query }) {
  if (query.isPaused) {
    return (
      <TipCard
        icon="cloud-offline"
        tone="gray"
        title="You're offline"
        message="The full picture will load when you're back online."
      />
    );
  }
  if (!query.isError) return null;
  return (
    <>
      <TipCard
        icon="alert-circle"
        title="The full picture didn't load"
        message={query.error.message}
      />
      <AppButton title="Try again" icon="refresh" onPress={() => query.refetch()} />
    </>
  );
}

function ArtworkDetails({ artwork, drawing }) {
  const uploadItem = useOutboxItems('artwork').find(({ payload }) => payload.id === artwork.id);
  return (
    <ListGroup>
      {artwork.createdAt && (
        <ListRow
          icon="brush"
          title={formatArtworkDate(artwork.createdAt)}
          subtitle={drawing && formatCount(drawing.strokes.length, 'stroke')}
        />
      )}
      {uploadItem && (
        <ListRow
          icon="cloud-offline"
          tone="amber"
          title="Not synced"
          subtitle={
            uploadItem.refusalMessage ??
            'Safe on this device. It will be sent as soon as it can be.'
          }
        />
      )}
    </ListGroup>
  );
}

/** One picture with its replay. A child sees no details or actions. */
export function ArtworkScreen({ route }) {
  const artwork = paramsSchema.parse(route.params);
  const user = useCurrentUser();
  const isChild = user.kind === 'child';
  const { contentWidth, height, isLandscape } = useLayout();
  const drawingQuery = useQuery({
    queryKey: ['artworkFile', 'drawing', artwork.id],
    queryFn: () => loadDrawing(user.id, artwork.id),
    persister: undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
  const drawing = drawingQuery.data;
  const isUnavailable = drawingQuery.isPaused || drawingQuery.isError;
  useSpokenText(isChild && isUnavailable ? "This picture can't play just now." : null);
  const hasSideColumn = isLandscape && !isChild;
  const size = Math.min(
    hasSideColumn ? contentWidth - SIDE_COLUMN_WIDTH - spacing.lg : contentWidth,
    height - sizes.header - 2 * spacing.xxl,
  );

  return (
    <Screen title={artwork.title} back="arrow">
      <View style={[styles.page, hasSideColumn && styles.columns, isChild && styles.centered]}>
        <Surface variant="flush">
          {drawing ? (
            <DrawingReplay
              drawing={drawing}
              size={size}
              label={artwork.title}
              autoPlay={isChild}
              buttonSize="large"
            />
          ) : (
            <ArtworkThumbnail artwork={artwork} size={size} />
          )}
        </Surface>
        <View style={[styles.details, { width: hasSideColumn ? SIDE_COLUMN_WIDTH : size }]}>
          <DrawingStatus query={drawingQuery} />
          {!isChild && <ArtworkDetails artwork={artwork} drawing={drawing} />}
          {!isChild && <ArtworkActions artwork={artwork} drawing={drawing} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  details: { gap: spacing.md },
});
