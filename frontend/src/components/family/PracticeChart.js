import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText } from '../ui';

const EMPTY_BAR_HEIGHT = 6;
/** The tallest bar stands for at least this many minutes, so that one minute looks small. */
const MIN_SCALE_MINUTES = 10;

/** Minutes of practice for each of `days` (from buildPracticeWeek), the last being today. */
export function PracticeChart({ days, barHeight = 96 }) {
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  const dayLabels = days.map(({ date, minutes }) => `${format(parseISO(date), 'EEEE')} ${minutes}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Minutes of practice: ${dayLabels.join(', ')}`}
      style={styles.chart}
    >
      {days.map(({ date, minutes }, index) => {
        const isToday = index === days.length - 1;
        const height = (barHeight * minutes) / scaleMinutes;
        return (
          <View key={date} style={[styles.day, { paddingTop: barHeight - height }]}>
            <AppText variant="caption">{minutes > 0 ? minutes : ' '}</AppText>
            <View
              style={[
                styles.bar,
                minutes > 0 && styles.filledBar,
                { height: EMPTY_BAR_HEIGHT + height },
              ]}
            />
            <AppText variant="caption" muted={!isToday} numberOfLines={1}>
              {isToday ? 'Today' : format(parseISO(date), 'EEE')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '64%', maxWidth: 40, borderRadius: radii.control, backgroundColor: colors.track },
  filledBar: { backgroundColor: colors.blue },
});
