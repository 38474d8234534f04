import { pickLessonTip } from '@sureline/core';
import { getMean } from '@sureline/core/geometry';
import { StyleSheet, View } from 'react-native';
import { SkillProfileView } from '../../components/trainers';
import { AppText, ProgressBar, QueryView, Section, Surface, TipCard } from '../../components/ui';
import { useChildSkillProfile } from '../../hooks/useSkillProfile';
import { colors, spacing } from '../../styles';

function SkillBar({ label, score, color }) {
  return (
    <View style={styles.skill}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label">{Math.round(score)}</AppText>
      </View>
      <ProgressBar value={score / 100} label={label} color={color} />
    </View>
  );
}

/** Mean scores of the latest lessons, with one tip. */
export function LessonSkills({ recentAttempts }) {
  const stepScores = recentAttempts.flatMap((attempt) => attempt.stepScores);
  const faultIds = recentAttempts.flatMap(({ faults }) => Object.keys(faults));
  const getMeanScore = (metric) => getMean(stepScores.map((stepScore) => stepScore[metric]));

  if (stepScores.length === 0) {
    return (
      <Section title="Skills">
        <TipCard icon="stats-chart" tone="gray" message="Skills show after the first lesson." />
      </Section>
    );
  }
  return (
    <Section title="Skills">
      <Surface style={styles.card}>
        <SkillBar
          label="Staying on the line"
          score={getMeanScore('accuracy')}
          color={colors.blue}
        />
        <SkillBar
          label="Smooth, sure lines"
          score={getMeanScore('confidence')}
          color={colors.green}
        />
        <AppText variant="caption" muted>
          Out of 100, with extra room for small hands. Children see only faces and stars.
        </AppText>
      </Surface>
      <TipCard title="To try together" message={pickLessonTip(stepScores, faultIds).text} />
    </Section>
  );
}

export function GameSkills({ childId }) {
  const emptyView = <TipCard icon="game-controller" tone="gray" message="No games played yet." />;
  return (
    <Section title="Games and trainers">
      <QueryView query={useChildSkillProfile(childId)}>
        {(profile) => <SkillProfileView profile={profile} emptyView={emptyView} />}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  skill: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
