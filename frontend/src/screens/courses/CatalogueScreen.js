import { searchCourses } from '@sureline/core/curriculum';
import { CATEGORIES } from '@sureline/core/lessons';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '../../components/ads';
import { TextField } from '../../components/forms';
import { CourseCard } from '../../components/lists';
import { ChipRow, GridList, QueryView, Screen, StatusView } from '../../components/ui';
import { useCourses } from '../../hooks/useCourses';
import { useLayout } from '../../hooks/useLayout';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useProgress } from '../../hooks/useProgress';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles';

const EMPTY_FILTERS = { category: null, level: null, query: '' };
const CHIP_OPTIONS = {
  category: [
    { value: null, label: 'All topics' },
    ...CATEGORIES.map(({ id, label }) => ({ value: id, label })),
  ],
  level: [
    { value: null, label: 'All levels' },
    ...[1, 2, 3, 4, 5].map((level) => ({ value: level, label: `Level ${level}` })),
  ],
};

function FilterControls({ filters, onChange }) {
  return (
    <View style={styles.filters}>
      <TextField
        variant="search"
        label="Search courses and lessons"
        autoCorrect={false}
        value={filters.query}
        onChangeText={(query) => onChange({ ...filters, query })}
      />
      {Object.entries(CHIP_OPTIONS).map(([filterName, options]) => (
        <ChipRow
          key={filterName}
          options={options}
          value={filters[filterName]}
          onChange={(value) => onChange({ ...filters, [filterName]: value })}
          style={styles.chipRow}
          contentStyle={styles.chips}
        />
      ))}
    </View>
  );
}

function CourseGrid({ courses, onOpenCourse }) {
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const appliedFilters = useDeferredValue(filters);
  const results = useMemo(() => searchCourses(courses, appliedFilters), [courses, appliedFilters]);
  const progressByLessonId = useProgress();
  const today = useToday();
  const { isLessonLocked } = useLessonAccess();
  const { isTablet } = useLayout();

  return (
    <GridList
      data={results}
      minItemWidth={isTablet ? 210 : 135}
      keyExtractor={({ course }) => course.id}
      ListHeaderComponent={<FilterControls filters={filters} onChange={setFilters} />}
      ListEmptyComponent={
        <StatusView
          icon="search"
          title="No course matches"
          message="Try another word, topic or level."
          actionTitle="Show all courses"
          onAction={() => setFilters(EMPTY_FILTERS)}
        />
      }
      renderItem={({ item: { course, matchedLesson } }) => (
        <CourseCard
          course={course}
          matchedLesson={matchedLesson}
          progressByLessonId={progressByLessonId}
          today={today}
          artHeight={isTablet ? 180 : 136}
          isLocked={course.lessons.some(({ id }) => isLessonLocked(id))}
          onPress={() => onOpenCourse(course.id)}
        />
      )}
    />
  );
}

export function CatalogueScreen({ navigation }) {
  const catalogueQuery = useCourses();
  const openCourse = (courseId) => navigation.navigate('CourseMap', { courseId });
  return (
    <Screen title="Courses" variant="fixed">
      <QueryView query={catalogueQuery}>
        {({ courses }) => <CourseGrid courses={courses} onOpenCourse={openCourse} />}
      </QueryView>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  chipRow: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
