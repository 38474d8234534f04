import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRoom } from '../../api/roomService';
import { ROOM_TYPES, TogetherPicture } from '../../components/rooms';
import {
  AppButton,
  AppText,
  GradientView,
  Grid,
  Icon,
  IconDisc,
  OfflineView,
  Screen,
  Surface,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { useRoomEntry } from '../../hooks/useRooms';
import { colors, spacing } from '../../styles';
import { JoinCodeDialog } from './JoinCodeDialog';
import { OwnRoomsSection } from './OwnRoomsSection';

function CreateCanvasCard({ isLoading, onPress }) {
  const { isTablet } = useLayout();
  const button = (
    <AppButton title="Create shared canvas" icon="brush" loading={isLoading} onPress={onPress} />
  );
  return (
    <Surface variant="flush">
      <GradientView gradient="drawing" style={[styles.hero, isTablet && styles.tabletHero]}>
        <View style={styles.heroRow}>
          <View style={[styles.heroText, isTablet && styles.tabletHeroText]}>
            <AppText role="heading" aria-level={2} variant={isTablet ? 'display' : 'title'}>
              Draw together
            </AppText>
            <AppText>One page, up to four friends, and a colour each.</AppText>
            {isTablet && button}
          </View>
          <View style={styles.picture}>
            <TogetherPicture size={isTablet ? 260 : 124} />
          </View>
        </View>
        {!isTablet && button}
      </GradientView>
    </Surface>
  );
}

function OptionCard({ icon, tone, title, caption, onPress }) {
  return (
    <Surface
      variant="row"
      label={title}
      accessibilityHint={caption}
      style={styles.option}
      onPress={onPress}
    >
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.optionText}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" muted>
          {caption}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={20} color={colors.textMuted} />
    </Surface>
  );
}

export function MultiplayerScreen({ navigation }) {
  const isOnline = useIsOnline();
  const { isTablet } = useLayout();
  const { enterRoom, openRoom, pendingKey } = useRoomEntry();
  const [isJoinDialogOpen, setIsJoinDialogOpen] = useState(false);

  if (!isOnline) {
    return (
      <Screen title="Multiplayer" back="arrow">
        <OfflineView message="Drawing together needs a connection. Your downloaded lessons still work." />
      </Screen>
    );
  }
  return (
    <Screen title="Multiplayer" back="arrow">
      <CreateCanvasCard
        isLoading={pendingKey === 'canvas'}
        onPress={() => enterRoom(() => createRoom({ type: 'canvas' }), 'canvas')}
      />
      <Grid columnCount={isTablet ? 3 : 1}>
        <OptionCard
          {...ROOM_TYPES.race}
          title="Race a lesson"
          caption="Two players, one picture"
          onPress={() => navigation.navigate('RaceLessons')}
        />
        <OptionCard
          icon="keypad"
          tone="purple"
          title="Join with code"
          caption="A friend has invited you"
          onPress={() => setIsJoinDialogOpen(true)}
        />
        <OptionCard
          {...ROOM_TYPES.public}
          title="Public rooms"
          caption="Draw with the community"
          onPress={() => navigation.navigate('PublicRooms')}
        />
      </Grid>
      <OwnRoomsSection onOpenRoom={openRoom} />
      {isJoinDialogOpen && <JoinCodeDialog onClose={() => setIsJoinDialogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.lg, gap: spacing.lg },
  tabletHero: { paddingVertical: spacing.xxl, paddingHorizontal: 2 * spacing.xl },
  heroRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heroText: { flex: 1, gap: spacing.xs },
  tabletHeroText: { alignItems: 'flex-start', gap: spacing.lg },
  picture: { transform: [{ rotate: '3deg' }] },
  option: { flexGrow: 1 },
  optionText: { flex: 1 },
});
