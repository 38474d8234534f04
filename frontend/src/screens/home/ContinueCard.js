import { StyleSheet, View } from 'react-native';
import { LessonArt } from '../../components/lists';
import { AppText, Icon, ProgressBar, Surface } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, spacing } from '../../styles';

export function ContinueCard({ course, nextLesson, completedCount, lastActiveTime, onPress }) {
  const artSize = useLayout().isTablet ? 104 : 64;
  const lessonCount = course.lessons.length;
  const caption = `${lastActiveTime ? 'Continue' : 'Start here'} · lesson ${nextLesson.order} of ${lessonCount}`;
  return (
    <Surface
      variant="row"
      label={`${course.title}, ${caption}`}
      onPress={onPress}
      style={styles.card}
    >
      <LessonArt
        lessonId={nextLesson.id}
        category={course.category}
        height={artSize}
        style={[styles.art, { width: artSize }]}
      />
      <View style={styles.text}>
        <AppText variant="caption" muted>
          {caption}
        </AppText>
        <AppText variant="strong">{course.title}</AppText>
        <ProgressBar value={completedCount / lessonCount} label="Course progress" />
      </View>
      <Icon name="chevron-forward" color={colors.textMuted} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  art: { borderRadius: radii.control },
  text: { flex: 1, gap: spacing.xs },
});
