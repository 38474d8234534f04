import { AVATARS } from '@sureline/core/family';
import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../styles';
import { Icon, Picture } from '../ui';

/** An animal on its disc, or a person icon without `avatarId`. Without `label` it is decorative. */
export function Avatar({ avatarId, size = 48, label, style }) {
  const avatar = AVATARS[avatarId];
  const backgroundColor = avatar?.background ?? tones.blue.background;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
      {avatar ? (
        <Picture shapes={avatar.shapes} size={size} label={label} />
      ) : (
        <Icon name="person" size={size / 2} color={tones.blue.foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
