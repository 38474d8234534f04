import { FlatList, StyleSheet } from 'react-native';
import { LessonTile } from '../../components/lists';
import { Section } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { spacing } from '../../styles';

/** The calm ones among `lessons`, those that the user can open first. */
export function RelaxRow({ lessons }) {
  const { isLessonLocked, openLesson } = useLessonAccess();
  const { isTablet } = useLayout();
  const tiles = lessons
    .filter((lesson) => lesson.isCalm)
    .map((lesson) => ({ lesson, isLocked: isLessonLocked(lesson.id) }))
    .sort((first, second) => first.isLocked - second.isLocked);
  if (tiles.length === 0) return null;

  return (
    <Section title="Relax">
      <FlatList
        horizontal
        data={tiles}
        keyExtractor={({ lesson }) => lesson.id}
        initialNumToRender={isTablet ? 6 : 3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.tiles}
        renderItem={({ item }) => (
          <LessonTile
            {...item}
            width={isTablet ? 200 : 132}
            onPress={() => openLesson(item.lesson.id)}
          />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
