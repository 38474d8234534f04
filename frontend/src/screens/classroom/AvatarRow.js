import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/family';
import { colors, radii } from '../../styles';

const DEFAULT_AVATAR_IDS = ['frog', 'fox', 'rabbit', 'owl'];
const OVERLAP_RATIO = 0.2;

/** Overlapping, decorative avatars. */
export function AvatarRow({ avatarIds = DEFAULT_AVATAR_IDS, size, style }) {
  return (
    <View style={[styles.row, style]}>
      {avatarIds.map((avatarId, index) => (
        <View key={index} style={[styles.ring, index > 0 && { marginLeft: -size * OVERLAP_RATIO }]}>
          <Avatar avatarId={avatarId} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  ring: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.surface },
});
