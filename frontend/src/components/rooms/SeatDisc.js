import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { Avatar } from '../family/Avatar';
import { AppText, Icon } from '../ui';

const DIAMETERS = { small: 26, medium: 36, large: 64 };
const AVATAR_SCALE = 0.78;
const TEXT_VARIANTS = { small: 'caption', medium: 'strong', large: 'title' };

/** A member's avatar or initial, or `icon`, on their ink colour. A member with no colour yet is an outline. */
export function SeatDisc({ member, icon, size = 'medium' }) {
  const diameter = DIAMETERS[size];
  const fill = member?.color;
  const color = fill ? colors.textOnColor : colors.textMuted;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor: fill },
        !fill && styles.empty,
      ]}
    >
      {icon && <Icon name={icon} size={diameter / 2} color={color} />}
      {!icon && member?.avatar && (
        <Avatar avatarId={member.avatar} size={diameter * AVATAR_SCALE} />
      )}
      {!icon && member && !member.avatar && (
        <AppText variant={TEXT_VARIANTS[size]} color={color} allowFontScaling={false}>
          {[...member.name][0].toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

/** One small disc for each seat of a room summary. */
export function SeatDiscRow({ room: { participants, capacity } }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: capacity }, (_value, index) => (
        <SeatDisc key={index} member={participants[index]} size="small" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  empty: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.inputBorder },
  row: { flexDirection: 'row', gap: spacing.xs },
});
