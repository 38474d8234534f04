import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { blockBackButton } from '../../platform/backButton';
import { speakText } from '../../platform/speech';
import { colors, radii, spacing } from '../../styles';
import { Avatar } from '../family/Avatar';
import { AppText, GradientView, Icon } from '../ui';

/** Covers every screen. Unlike a Modal, it does not cancel a stroke that is being drawn beneath it. */
export function PensDownOverlay({ avatarId }) {
  const { width, height } = useLayout();
  const avatarSize = Math.min(260, Math.min(width, height) * 0.45);
  useEffect(() => speakText('Pens down. Look at your teacher.'), []);
  useEffect(() => blockBackButton(), []);

  return (
    <GradientView
      gradient="brand"
      role="alertdialog"
      aria-modal
      aria-label="Pens down"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.picture}>
        <Avatar avatarId={avatarId} size={avatarSize} />
        <View style={[styles.hand, { width: avatarSize * 0.42 }]}>
          <Icon name="hand-left" size={avatarSize * 0.24} color={colors.text} />
        </View>
      </View>
      <AppText variant="display" color={colors.textOnColor} centered>
        Pens down
      </AppText>
      <AppText variant="heading" color={colors.textOnColor} centered>
        {'Look at your teacher.\nYour picture is safe.'}
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  picture: { marginBottom: spacing.xl },
  hand: {
    position: 'absolute',
    right: -spacing.xl,
    bottom: -spacing.sm,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.amber,
  },
});
