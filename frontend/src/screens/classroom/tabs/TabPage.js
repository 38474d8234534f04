import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../styles';

/** The scrolling, padded content of a class tab. */
export function TabPage({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
