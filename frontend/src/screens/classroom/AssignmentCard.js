import { StyleSheet, View } from 'react-native';
import { AssignmentArt } from '../../components/classroom';
import { LockBadge } from '../../components/lists';
import { AppText, ProgressBar, Surface } from '../../components/ui';
import { colors, spacing } from '../../styles';

/** `doneFraction` is the share of the class that has finished, from 0 to 1. */
export function AssignmentCard({ assignment, caption, doneFraction, isLocked = false, onPress }) {
  const label = [assignment.title, caption, isLocked && 'locked'].filter(Boolean).join(', ');
  return (
    <Surface variant="flush" label={label} onPress={onPress} style={styles.card}>
      <AssignmentArt assignment={assignment}>{isLocked && <LockBadge />}</AssignmentArt>
      <View aria-hidden style={styles.text}>
        <AppText variant="strong" numberOfLines={1}>
          {assignment.title}
        </AppText>
        <AppText variant="caption" muted>
          {caption}
        </AppText>
        {doneFraction !== undefined && (
          <ProgressBar
            value={doneFraction}
            label="Pupils finished"
            color={colors.green}
            style={styles.bar}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  text: { padding: spacing.md },
  bar: { marginTop: spacing.sm },
});
