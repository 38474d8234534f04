import { StyleSheet, View } from 'react-native';
import { formatCourseTopic, LessonArt } from '../../components/lists';
import { AppText, ProgressBar, Surface, Tag } from '../../components/ui';
import { colors, spacing } from '../../styles';

export function CourseSummary({ course, status, artHeight, children }) {
  const lessonCount = course.lessons.length;
  return (
    <Surface variant="flush">
      <LessonArt lessonId={course.coverLessonId} category={course.category} height={artHeight} />
      <View style={styles.body}>
        <View style={styles.tags}>
          <Tag label={formatCourseTopic(course)} />
          {course.isCalm && <Tag label="Calm" icon="leaf" tone="purple" />}
          {course.isFree && <Tag label="Free" tone="green" />}
          <Tag label={`${status.starCount} of ${3 * lessonCount}`} icon="star" tone="amber" />
        </View>
        <AppText>{course.description}</AppText>
        <View style={styles.progress}>
          <ProgressBar
            value={status.completedCount / lessonCount}
            label="Course progress"
            color={colors.green}
            style={styles.progressBar}
          />
          <AppText
            variant="caption"
            muted
          >{`${status.completedCount} of ${lessonCount} done`}</AppText>
        </View>
        {children}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
});
