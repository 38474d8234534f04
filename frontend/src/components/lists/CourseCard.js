import { getCourseStatus, isNewCourse } from '@sureline/core/curriculum';
import { CATEGORIES } from '@sureline/core/lessons';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { AppText, ProgressBar, Surface, Tag } from '../ui';
import { LessonArt } from './LessonPicture';
import { LockBadge } from './LockBadge';

export function formatCourseTopic(course) {
  if (course.audience === 'kids') return 'Ages 4 to 8';
  const category = CATEGORIES.find(({ id }) => id === course.category);
  return `${category.label} · Level ${course.level}`;
}

/** With `matchedLesson` the card shows the lesson that a search found. */
export function CourseCard({
  course,
  matchedLesson,
  progressByLessonId,
  today,
  artHeight,
  isLocked,
  onPress,
}) {
  const { completedCount } = getCourseStatus(course, progressByLessonId);
  const progressLabel = `${completedCount} of ${course.lessons.length} lessons done`;
  const label = [course.title, formatCourseTopic(course), isLocked ? 'locked' : progressLabel];
  return (
    <Surface variant="flush" label={label.join(', ')} onPress={onPress} style={styles.card}>
      <LessonArt
        lessonId={matchedLesson?.id ?? course.coverLessonId}
        category={course.category}
        height={artHeight}
      >
        {isNewCourse(course, today) && <Tag label="New" tone="white" style={styles.newTag} />}
        {isLocked && <LockBadge />}
      </LessonArt>
      <View style={styles.body}>
        <View>
          <AppText variant="strong">{course.title}</AppText>
          <AppText variant="caption" muted>
            {matchedLesson ? `With “${matchedLesson.title}”` : formatCourseTopic(course)}
          </AppText>
        </View>
        <ProgressBar
          value={completedCount / course.lessons.length}
          label={progressLabel}
          color={colors.green}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  newTag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  body: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
});
