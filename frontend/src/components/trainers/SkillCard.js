import { getTrainerInfo } from '@sureline/core/trainers';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { TrendChart } from '../charts';
import { AppText, Surface, formatCount } from '../ui';
import { TrainerArt } from './TrainerArt';

/** The rating, trend and personal bests of a `skill` that has been played. */
export function SkillCard({ skill, onPress }) {
  const { trainerId, rating, trend, level, roundCount, bestPoints, bestCombo } = skill;
  const { title } = getTrainerInfo(trainerId);
  const progressText = `Level ${level} · ${formatCount(roundCount, 'round')}`;
  const trendText = `${title} rating: from ${trend[0]} to ${rating}`;
  const bestText = `Best round ${bestPoints} points · Best combo ${bestCombo}`;
  return (
    <Surface
      label={`${trendText}. ${progressText}. ${bestText}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <TrainerArt trainerId={trainerId} />
        <View style={styles.titles}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" muted>
            {progressText}
          </AppText>
        </View>
        <View>
          <AppText variant="title" centered>
            {rating}
          </AppText>
          <AppText variant="caption" muted centered>
            Rating
          </AppText>
        </View>
      </View>
      <TrendChart values={trend} label={trendText} />
      <AppText variant="caption" muted>
        {bestText}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
