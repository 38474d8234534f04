import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { Icon } from '../ui';

/** Sits in the top right corner of its parent. */
export function LockBadge() {
  return (
    <View style={styles.badge}>
      <Icon name="lock-closed" size={14} color={colors.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
