import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radii } from '../../styles';
import { ListRow } from '../ui';

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <ListRow {...rowProps} right={indicator} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
});
