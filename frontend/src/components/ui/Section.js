import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText } from './AppText';

export function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
