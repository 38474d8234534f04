import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { AppText, Surface } from '../ui';
import { LessonArt } from './LessonPicture';
import { LockBadge } from './LockBadge';

export function LessonTile({ lesson, width, isLocked, onPress }) {
  const label = isLocked ? `${lesson.title}, locked` : lesson.title;
  return (
    <Surface variant="flush" label={label} onPress={onPress} style={{ width }}>
      <LessonArt lessonId={lesson.id} category={lesson.course.category} height={width * 0.9}>
        {isLocked && <LockBadge />}
      </LessonArt>
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {lesson.title}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({ title: { margin: spacing.md, marginRight: spacing.sm } });
