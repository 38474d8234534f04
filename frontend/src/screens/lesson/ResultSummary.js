import { useNavigation } from '@react-navigation/native';
import { getTrainerInfo } from '@sureline/core/trainers';
import { Pressable, StyleSheet, View } from 'react-native';
import { DrawingReplay } from '../../components/canvas';
import { StepScoreTable } from '../../components/lesson';
import { AppText, GradientView, Stars, Tag, TipCard } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useStreak } from '../../hooks/useStreak';
import { cardShadow, colors, pressedStyle, radii, sizes, spacing } from '../../styles';

const PHONE_PICTURE_SIZE = 200;
const TABLET_PICTURE_SIZE = 440;

function ResultHero({ result, category, style }) {
  const { isTablet, height, contentWidth } = useLayout();
  const { streakDays } = useStreak();
  const pictureSize = isTablet
    ? Math.min(TABLET_PICTURE_SIZE, height * 0.55, contentWidth * 0.44)
    : Math.min(PHONE_PICTURE_SIZE, contentWidth * 0.56);
  return (
    <GradientView gradient={category} style={[styles.hero, !isTablet && styles.phoneHero, style]}>
      <DrawingReplay
        drawing={result.drawing}
        label={`Your drawing: ${result.title}`}
        size={pictureSize}
        autoPlay
      />
      <View style={[styles.score, !isTablet && styles.fill]}>
        <Stars count={result.stars} size={isTablet ? 'large' : 'medium'} />
        <AppText variant="display">{result.score}</AppText>
        <AppText variant="caption">Lesson score</AppText>
        {result.dailyDate && streakDays > 0 && (
          <Tag icon="flame" tone="white" label={`${streakDays}-day streak`} style={styles.streak} />
        )}
      </View>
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

/** The picture, score, step bars and tip of `result`, followed by `children`. */
export function ResultSummary({ result, category = 'doodling', children }) {
  const { isTablet, isLandscape } = useLayout();
  const hasColumns = isTablet && isLandscape;
  return (
    <View style={[styles.stack, hasColumns && styles.columns]}>
      <ResultHero result={result} category={category} style={hasColumns && styles.fill} />
      <View style={[styles.stack, hasColumns && styles.fill]}>
        <StepScoreTable stepScores={result.stepScores} />
        <ResultTip tip={result.tip} />
        {children}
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
    padding: spacing.xl,
    borderRadius: radii.card,
    ...cardShadow,
  },
  phoneHero: { flexDirection: 'row', padding: spacing.md, gap: spacing.sm },
  score: { alignItems: 'center' },
  streak: { marginTop: spacing.md },
  tip: { paddingBottom: spacing.xs },
  link: { minHeight: sizes.target, justifyContent: 'center' },
});
