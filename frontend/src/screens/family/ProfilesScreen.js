import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakText } from '../../components/child';
import { Avatar, PinDialog } from '../../components/family';
import { AppButton, AppText, Icon, Screen, Surface } from '../../components/ui';
import { useFamily, useFamilyProfiles } from '../../hooks/useFamily';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { colors, radii, spacing } from '../../styles';
import { switchProfile } from './switchProfile';

const MAX_TILE_WIDTH = 230;

function ProfileTile({ profile, isActive, isLocked, onPress }) {
  const width = Math.min(MAX_TILE_WIDTH, Math.floor((useLayout().contentWidth - spacing.lg) / 2));
  return (
    <Surface
      label={profile.displayName}
      aria-current={isActive}
      onPress={onPress}
      style={[styles.tile, { width }, isActive && styles.activeTile]}
    >
      <Avatar avatarId={profile.avatar} size={width * 0.68} />
      <AppText variant="heading" centered numberOfLines={2} style={styles.name}>
        {profile.displayName}
      </AppText>
      {isActive && <Icon name="checkmark-circle" color={colors.primary} style={styles.badge} />}
      {isLocked && (
        <Icon name="lock-closed" size={20} color={colors.textMuted} style={styles.badge} />
      )}
    </Surface>
  );
}

/** "Who's drawing?". It lists the sessions stored on the device, so it works offline. */
export function ProfilesScreen({ navigation }) {
  const user = useCurrentUser();
  const familyProfiles = useFamilyProfiles();
  const profiles = familyProfiles.length > 0 ? familyProfiles : [user];
  const goBack = useGoBack();
  const [pendingProfile, setPendingProfile] = useState(null);
  const isChild = user.kind === 'child';
  // Picks up a PIN or a child that changed on another device.
  useFamily();

  function selectProfile(profile) {
    if (profile.id === user.id) return goBack();
    if (!isChild) return switchProfile(profile);
    speakText('Ask a grown-up to help.');
    setPendingProfile(profile);
  }

  return (
    <Screen title="Who's drawing?" back="arrow" contentStyle={styles.content}>
      <View style={styles.tiles}>
        {profiles.map((profile) => (
          <ProfileTile
            key={profile.id}
            profile={profile}
            isActive={profile.id === user.id}
            isLocked={isChild && profile.id !== user.id}
            onPress={() => selectProfile(profile)}
          />
        ))}
      </View>
      {!isChild && (
        <AppButton
          title="Manage family"
          icon="people"
          variant="text"
          onPress={() => navigation.navigate('Family')}
        />
      )}
      {pendingProfile && (
        <PinDialog
          adultId={user.ownerId}
          onAccepted={() => switchProfile(pendingProfile)}
          onClose={() => setPendingProfile(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  tile: {
    alignItems: 'center',
    borderRadius: radii.large,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  activeTile: { borderColor: colors.primary },
  name: { alignSelf: 'stretch' },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
