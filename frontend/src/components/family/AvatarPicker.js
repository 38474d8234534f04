import { AVATAR_IDS, AVATARS } from '@sureline/core/family';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radii, spacing } from '../../styles';
import { AppText, Icon } from '../ui';
import { Avatar } from './Avatar';

const LABEL = 'Their animal';

export function AvatarPicker({ value, onChange }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{LABEL}</AppText>
      <View role="radiogroup" aria-label={LABEL} style={styles.grid}>
        {AVATAR_IDS.map((avatarId) => (
          <Pressable
            key={avatarId}
            role="radio"
            aria-label={AVATARS[avatarId].name}
            aria-checked={avatarId === value}
            onPress={() => onChange(avatarId)}
            style={({ pressed }) => [styles.cell, pressed && pressedStyle]}
          >
            <View style={[styles.ring, avatarId === value && styles.selected]}>
              <Avatar avatarId={avatarId} size={60} />
              {avatarId === value && (
                <View style={styles.badge}>
                  <Icon name="checkmark" size={16} color={colors.textOnColor} />
                </View>
              )}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radii.pill },
  selected: { borderColor: colors.primary },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
