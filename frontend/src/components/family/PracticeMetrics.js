import { useLayout } from '../../hooks/useLayout';
import { Grid, MetricCard } from '../ui';

const pickNoun = (count, noun) => (count === 1 ? noun : `${noun}s`);

/** The stat cards of a child or a whole family. */
export function PracticeMetrics({ minutes, lessonCount, pictureCount, starCount }) {
  return (
    <Grid columnCount={useLayout().isTablet ? 4 : 2}>
      <MetricCard
        icon="time"
        tone="blue"
        value={minutes}
        label={`${pickNoun(minutes, 'minute')} this week`}
      />
      <MetricCard
        icon="brush"
        tone="green"
        value={lessonCount}
        label={`${pickNoun(lessonCount, 'lesson')} this week`}
      />
      <MetricCard
        icon="images"
        tone="orange"
        value={pictureCount}
        label={pickNoun(pictureCount, 'picture')}
      />
      <MetricCard icon="star" tone="amber" value={starCount} label={pickNoun(starCount, 'star')} />
    </Grid>
  );
}
