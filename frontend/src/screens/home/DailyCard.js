import { StyleSheet, View } from 'react-native';
import { formatLessonDetails, LessonPicture } from '../../components/lists';
import { AppButton, AppText, GradientView, Surface, Tag } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles';

const SHORT_PICTURE_SIZE = 170;

export function DailyCard({ lesson, isDone, isStarted, onPress, style }) {
  const { isTablet, isShort } = useLayout();
  const isLarge = isTablet && !isShort;
  const startTitle = isDone ? 'Draw again' : 'Draw';
  return (
    <Surface variant="flush" style={style}>
      <GradientView
        gradient={lesson.course.category}
        style={[styles.card, isLarge && styles.tabletCard]}
      >
        <View style={styles.text}>
          {isDone ? (
            <Tag label="Done today" icon="checkmark-circle" tone="white" />
          ) : (
            <Tag label="Today's lesson" tone="white" />
          )}
          <View>
            <AppText variant={isLarge ? 'display' : 'title'}>{lesson.title}</AppText>
            <AppText variant={isLarge ? 'body' : 'small'}>{formatLessonDetails(lesson)}</AppText>
          </View>
          <AppButton
            title={isStarted ? 'Carry on' : startTitle}
            icon="brush"
            onPress={onPress}
            style={styles.button}
          />
        </View>
        <LessonPicture lessonId={lesson.id} size={isShort ? SHORT_PICTURE_SIZE : '48%'} />
      </GradientView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  tabletCard: { padding: spacing.xl },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  button: { minWidth: 130, marginTop: spacing.xs },
});
