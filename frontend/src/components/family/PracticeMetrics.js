import { useLayout } from '../../hooks/useLayout';
import { Grid, MetricCard, pluralizeNoun } from '../ui';

/** The stat cards of a child or a whole family. */
export function PracticeMetrics({ minutes, lessonCount, pictureCount, starCount }) {
  return (
    <Grid columnCount={useLayout().isTablet ? 4 : 2}>
      <MetricCard
        icon="time"
        tone="blue"
        value={minutes}
        label={`${pluralizeNoun(minutes, 'minute')} this week`}
      />
      <MetricCard
        icon="brush"
        tone="green"
        value={lessonCount}
        label={`${pluralizeNoun(lessonCount, 'lesson')} this week`}
      />
      <MetricCard
        icon="images"
        tone="orange"
        value={pictureCount}
        label={pluralizeNoun(pictureCount, 'picture')}
      />
      <MetricCard
        icon="star"
        tone="amber"
        value={starCount}
        label={pluralizeNoun(starCount, 'star')}
      />
    </Grid>
  );
}
