import { addLocalDays } from '@sureline/core/streak';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { AppText, Grid, IconDisc, MetricCard, Surface } from '../../../components/ui';
import { useArtworks } from '../../../hooks/useArtworks';
import { useProgress } from '../../../hooks/useProgress';
import { useStreak } from '../../../hooks/useStreak';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../styles';

const DAY_STATES = {
  done: { icon: 'checkmark', tone: 'green', label: 'done' },
  open: { icon: 'brush', tone: 'blue', label: 'not done yet' },
  missed: { icon: 'remove', tone: 'gray', label: 'not done' },
};

function DailyStatus({ date, isToday, isDone }) {
  const incompleteState = isToday ? DAY_STATES.open : DAY_STATES.missed;
  const { icon, tone, label } = isDone ? DAY_STATES.done : incompleteState;
  const formatDay = (pattern) => (isToday ? 'Today' : format(parseISO(date), pattern));
  return (
    <View accessible role="img" aria-label={`${formatDay('EEEE')}: ${label}`} style={styles.day}>
      <IconDisc icon={icon} tone={tone} size="small" />
      <AppText variant="caption" muted={!isToday}>
        {formatDay('EEE')}
      </AppText>
    </View>
  );
}

export function ActivitySummary() {
  const today = useToday();
  const { streakDays, dailyDates } = useStreak();
  const { totalCount: artworkCount } = useArtworks();
  const lessonCount = Object.values(useProgress()).filter(
    ({ status }) => status === 'completed',
  ).length;
  const weekDates = Array.from({ length: daysInWeek }, (_, index) =>
    addLocalDays(today, index + 1 - daysInWeek),
  );
  const metrics = [
    { icon: 'flame', tone: 'orange', value: streakDays, label: 'Day streak' },
    { icon: 'ribbon', tone: 'green', value: lessonCount, label: 'Lessons done' },
    { icon: 'images', tone: 'purple', value: artworkCount, label: 'Pictures' },
  ];

  return (
    <>
      <Grid columnCount={metrics.length}>
        {metrics.map((metric) => (
          <MetricCard key={metric.label} variant="stacked" style={styles.metric} {...metric} />
        ))}
      </Grid>
      <Surface>
        <AppText variant="strong">Your week of daily lessons</AppText>
        <View style={styles.week}>
          {weekDates.map((date) => (
            <DailyStatus
              key={date}
              date={date}
              isToday={date === today}
              isDone={dailyDates.includes(date)}
            />
          ))}
        </View>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  metric: { paddingHorizontal: spacing.xs },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
});
