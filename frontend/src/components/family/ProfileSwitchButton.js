import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';
import { useChildDownloads, useFamily, useFamilyProfiles } from '../../hooks/useFamily';
import { pressedStyle, sizes, spacing } from '../../styles';
import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 3;

/** Opens "Who's drawing?" from an adult's app bar, and keeps the family ready for offline use. */
export function ProfileSwitchButton() {
  const navigation = useNavigation();
  const children = useFamilyProfiles().filter(({ kind }) => kind === 'child');
  useFamily();
  useChildDownloads(children);

  if (children.length === 0) return null;
  return (
    <Pressable
      role="button"
      aria-label="Who's drawing?"
      onPress={() => navigation.navigate('Profiles')}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      {children.slice(0, MAX_AVATAR_COUNT).map((child, index) => (
        <Avatar
          key={child.id}
          avatarId={child.avatar}
          size={40}
          style={index > 0 && styles.overlapping}
        />
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  overlapping: { marginLeft: -spacing.sm },
});
