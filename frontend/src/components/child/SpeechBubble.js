import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../stores/sessionStore';
import { radii, spacing } from '../../styles';
import { useCanvasLayout } from '../canvas';
import { Avatar } from '../family/Avatar';
import { AppText, Surface } from '../ui';
import { FeedbackFace } from './FeedbackFace';
import { PopIn } from './PopIn';

/** `text` beside the face for `halo`, or beside the child's own animal while there is no `halo`. */
export function SpeechBubble({ text, detail, halo }) {
  const avatarId = useCurrentUser()?.avatar;
  const { isCompact, isLandscape } = useCanvasLayout();
  const size = isCompact ? 56 : 88;
  const showsDetail = Boolean(detail) && (isLandscape || !isCompact);
  return (
    <View style={styles.row}>
      <PopIn key={text} initialScale={0.6}>
        {halo ? (
          <FeedbackFace halo={halo} size={size} />
        ) : (
          <Avatar avatarId={avatarId} size={size} />
        )}
      </PopIn>
      <Surface style={[styles.bubble, !showsDetail && styles.shortBubble]}>
        <AppText
          variant="heading"
          aria-live="polite"
          numberOfLines={isCompact && !isLandscape ? 2 : undefined}
        >
          {text}
        </AppText>
        {showsDetail && (
          <AppText variant="small" muted>
            {detail}
          </AppText>
        )}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shortBubble: { minHeight: 56, paddingVertical: spacing.xs },
  bubble: {
    flex: 1,
    justifyContent: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    borderRadius: radii.large,
    borderBottomLeftRadius: spacing.xs,
  },
});
