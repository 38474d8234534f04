import { StyleSheet, View } from 'react-native';
import { useCanvasLayout } from '../../components/canvas';
import { AppText, IconButton, ProgressBar } from '../../components/ui';
import { colors, spacing, textStyles } from '../../styles';

/** The task above the canvas. `progress` is `{value, label}` in a warm-up. */
export function RoundHeader({ prompt: { title, instruction }, progress, onShowExample }) {
  const { isCompact } = useCanvasLayout();
  const textVariant = isCompact ? 'small' : 'body';
  // Reserving two lines keeps the canvas still when the instruction changes.
  const minHeight = 2 * textStyles[textVariant].lineHeight;
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      {progress && <ProgressBar {...progress} color={colors.green} />}
      <View style={styles.row}>
        <View aria-live="polite" style={styles.text}>
          <AppText role="heading" aria-level={2} variant={isCompact ? 'strong' : 'heading'}>
            {title}
          </AppText>
          <AppText variant={textVariant} style={{ minHeight }}>
            {instruction}
          </AppText>
        </View>
        {onShowExample && (
          <IconButton
            icon="play-circle-outline"
            label="Show me an example"
            color={colors.primary}
            onPress={onShowExample}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
  },
  compactHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', marginRight: -spacing.sm },
  text: { flex: 1 },
});
