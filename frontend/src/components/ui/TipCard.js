import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Surface } from './Surface';

/** Advice beside an icon. `children` follow the message; `action` sits at the right edge. */
export function TipCard({
  icon = 'bulb',
  tone = 'amber',
  title,
  message,
  action,
  children,
  style,
}) {
  return (
    <Surface variant="row" style={[styles.card, style]}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.text} aria-live="polite">
        {title ? <AppText variant="label">{title}</AppText> : null}
        {message ? <AppText variant="small">{message}</AppText> : null}
        {children}
      </View>
      {action}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  text: { flex: 1 },
});
