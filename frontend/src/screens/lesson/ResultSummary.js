import { useNavigation } from '@react-navigation/native';
import { getTrainerInfo } from '@sureline/core/trainers';
import { Pressable, StyleSheet, View } from 'react-native';
import { DrawingReplay } from '../../components/canvas';
import { StepScoreTable } from '../../components/lesson';
import { AppText, GradientView, Stars, Tag, TipCard } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useStreak } from '../../hooks/useStreak';
import { cardShadow, colors, pressedStyle, radii, sizes, spacing } from '../../styles';

const MAX_PICTURE_SIZE = 480;
/** Space beside the picture, so that the replay button does not cover it. */
const REPLAY_BUTTON_GUTTER = 60;

function getPictureSize({ isTablet, isLandscape, isShort, height, contentWidth }) {
  if (isShort) return height * 0.42;
  if (isTablet && isLandscape)
    return Math.min(
      MAX_PICTURE_SIZE,
      height * 0.58,
      contentWidth / 2 - 2 * (REPLAY_BUTTON_GUTTER + spacing.sm),
    );
  return Math.min(
    MAX_PICTURE_SIZE,
    height * (isTablet ? 0.38 : 0.26),
    contentWidth - 2 * REPLAY_BUTTON_GUTTER,
  );
}

function ResultHero({ result, category, style }) {
  const layout = useLayout();
  const { streakDays } = useStreak();
  return (
    <GradientView
      gradient={category}
      style={[styles.hero, layout.isShort && styles.columns, style]}
    >
      <DrawingReplay
        drawing={result.drawing}
        label={`Your drawing: ${result.title}`}
        size={getPictureSize(layout) + 2 * REPLAY_BUTTON_GUTTER}
        autoPlay
        style={styles.replay}
      />
      <View style={styles.score}>
        <Stars count={result.stars} size="large" />
        <View accessible role="img" aria-label={`Lesson score ${result.score}`}>
          <AppText variant="display">{result.score}</AppText>
        </View>
      </View>
      {result.dailyDate && streakDays > 0 && (
        <Tag icon="flame" tone="white" label={`${streakDays}-day streak`} />
      )}
    </GradientView>
  );
}

function ResultTip({ tip }) {
  const navigation = useNavigation();
  const { trainerId } = tip;
  return (
    <TipCard message={tip.text} style={styles.tip}>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Trainer', { trainerId })}
        style={({ pressed }) => [styles.link, pressed && pressedStyle]}
      >
        <AppText variant="label" color={colors.primary}>
          {`Practise ${getTrainerInfo(trainerId).title} · 1 min`}
        </AppText>
      </Pressable>
    </TipCard>
  );
}

/** The picture, score, tip and step bars of `result`. */
export function ResultSummary({ result, category = 'doodling' }) {
  const { isTablet, isLandscape, isShort } = useLayout();
  const hasColumns = isTablet && isLandscape && !isShort;
  return (
    <View style={[styles.stack, hasColumns && styles.columns]}>
      <ResultHero result={result} category={category} style={hasColumns && styles.fill} />
      <View style={[styles.stack, hasColumns && styles.fill]}>
        <ResultTip tip={result.tip} />
        <StepScoreTable stepScores={result.stepScores} size={isTablet ? 'large' : 'medium'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { flexGrow: 1, gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    ...cardShadow,
  },
  replay: { paddingHorizontal: REPLAY_BUTTON_GUTTER },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tip: { paddingBottom: spacing.xs },
  link: { minHeight: sizes.target, justifyContent: 'center' },
});
