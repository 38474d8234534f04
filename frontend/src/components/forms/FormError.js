import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../styles';
import { AppText, Icon } from '../ui';

export function FormError({ message }) {
  // Only browsers announce an alert by its role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color={tones.red.foreground} />
      <AppText variant="small" color={tones.red.foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flexShrink: 1 },
});
