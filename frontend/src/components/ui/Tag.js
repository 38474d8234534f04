import { StyleSheet, View } from 'react-native';
import { fonts, radii, spacing, tones } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small pill that states a status. It cannot be pressed. */
export function Tag({ label, icon, tone = 'blue', style, ...viewProps }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="caption" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { fontFamily: fonts.bold },
});
