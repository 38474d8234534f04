import { StyleSheet, View } from 'react-native';
import { LockBadge } from '../../components/lists';
import { TrainerArt } from '../../components/trainers';
import { AppText, ProgressBar, Surface } from '../../components/ui';
import { colors, spacing } from '../../styles';

function getStatusText({ skill, isLocked, needsPen }) {
  if (isLocked) return 'Premium';
  if (needsPen) return 'Needs a pressure pen';
  return skill.roundCount > 0 ? `Level ${skill.level}` : 'New';
}

export function TrainerCard({ trainer, skill, isLocked, needsPen, onPress }) {
  const statusText = getStatusText({ skill, isLocked, needsPen });
  return (
    <Surface
      variant="flush"
      label={`${trainer.title}, ${statusText}`}
      onPress={onPress}
      style={styles.card}
    >
      <TrainerArt trainerId={trainer.id} variant="banner">
        {isLocked && <LockBadge />}
      </TrainerArt>
      <View style={styles.body}>
        <AppText variant="label">{trainer.title}</AppText>
        <View style={styles.status}>
          <AppText variant="caption" muted style={styles.statusText}>
            {statusText}
          </AppText>
          {!isLocked && !needsPen && (
            <ProgressBar
              value={skill.levelProgress}
              label={`Progress through level ${skill.level}`}
              color={colors.green}
              style={styles.progress}
            />
          )}
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
  progress: { flex: 1 },
});
