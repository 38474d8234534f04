import { useNavigation } from '@react-navigation/native';
import { WARM_UP_MINUTES } from '@sureline/core/trainers';
import { Pressable, StyleSheet, View } from 'react-native';
import { DEFAULT_WARM_UP_MINUTES, useWarmUpPlan } from '../../hooks/useWarmUpPlan';
import { cardShadow, colors, pressedStyle, radii, sizes, spacing } from '../../styles';
import { AppButton, AppText, GradientView } from '../ui';

const SHORTER_MINUTES = WARM_UP_MINUTES.filter((minutes) => minutes !== DEFAULT_WARM_UP_MINUTES);

export function WarmUpCard({ style }) {
  const navigation = useNavigation();
  const { summary } = useWarmUpPlan();
  const openWarmUp = (minutes) => navigation.navigate('WarmUp', { minutes });
  return (
    <GradientView gradient="brand" style={[styles.card, style]}>
      <View>
        <AppText role="heading" aria-level={2} variant="title" color={colors.textOnColor}>
          Today's warm-up
        </AppText>
        <AppText variant="small" color={colors.textOnColor}>
          {summary}
        </AppText>
      </View>
      <View style={styles.actions}>
        {SHORTER_MINUTES.map((minutes) => (
          <Pressable
            key={minutes}
            role="button"
            aria-label={`Start ${minutes} min`}
            onPress={() => openWarmUp(minutes)}
            style={({ pressed }) => [styles.pill, pressed && pressedStyle]}
          >
            <AppText variant="label" color={colors.textOnColor}>
              {`${minutes} min`}
            </AppText>
          </Pressable>
        ))}
        <AppButton
          title={`Start ${DEFAULT_WARM_UP_MINUTES} min`}
          icon="play"
          variant="light"
          style={styles.startButton}
          onPress={() => openWarmUp(DEFAULT_WARM_UP_MINUTES)}
        />
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    ...cardShadow,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  pill: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceOnColor,
  },
  startButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
