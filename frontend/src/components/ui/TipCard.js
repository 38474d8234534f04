import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../styles';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Surface } from './Surface';
import { useAnnouncement } from './useAnnouncement';

/**
 * Advice beside an icon, which `size` 'small' leaves out. `children` follow the message; `action`
 * sits at the right edge.
 */
export function TipCard({
  icon = 'bulb',
  tone = 'amber',
  size = 'medium',
  title,
  message,
  action,
  children,
  style,
}) {
  const titleColor = size === 'small' ? tones[tone].foreground : undefined;
  useAnnouncement(title, message);
  return (
    <Surface variant="row" style={[styles[size], style]}>
      {size === 'medium' && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.text} aria-live="polite">
        {title ? (
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="small">{message}</AppText> : null}
        {children}
      </View>
      {action}
    </Surface>
  );
}

const styles = StyleSheet.create({
  small: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  medium: { padding: spacing.md },
  text: { flex: 1 },
});
