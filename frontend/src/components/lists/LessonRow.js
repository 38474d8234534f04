import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radii, spacing } from '../../styles';
import { AppText, Icon, Stars, Surface, Tag } from '../ui';
import { LessonArt } from './LessonPicture';

const ART_SIZE = 88;

export function formatLessonDetails(lesson) {
  return [lesson.focus, `${lesson.minutes}\u00a0min`].filter(Boolean).join('\u00a0· ');
}

/** `action` is a separate control that replaces the chevron. */
export function LessonRow({ lesson, category, progress, isNext, isLocked, action, onPress }) {
  const isCompleted = progress?.status === 'completed';
  const isStarted = progress?.status === 'in_progress';
  const label = [lesson.title, isCompleted && `${progress.stars} of 3 stars`, isLocked && 'locked'];
  return (
    <Surface variant="row" style={styles.card}>
      <Pressable
        role="button"
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && pressedStyle]}
      >
        <LessonArt lessonId={lesson.id} category={category} height={ART_SIZE} style={styles.art} />
        <View style={styles.text}>
          <AppText variant="strong">{`${lesson.order}. ${lesson.title}`}</AppText>
          <AppText variant="small" muted>
            {formatLessonDetails(lesson)}
          </AppText>
          {isCompleted && <Stars count={progress.stars} />}
          {isStarted && <Tag label="In progress" tone="amber" />}
          {isNext && !isStarted && !isLocked && <Tag label="Up next" />}
        </View>
        {!action && (
          <Icon
            name={isLocked ? 'lock-closed' : 'chevron-forward'}
            size={20}
            color={colors.textMuted}
          />
        )}
      </Pressable>
      {action}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: spacing.sm, gap: 0 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  art: { width: ART_SIZE, borderRadius: radii.control },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
