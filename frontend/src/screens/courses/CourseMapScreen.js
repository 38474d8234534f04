import { getCourseStatus } from '@sureline/core/curriculum';
import { StyleSheet, View } from 'react-native';
import { LessonRow } from '../../components/lists';
import { QueryView, Screen, StatusView } from '../../components/ui';
import { useCourses } from '../../hooks/useCourses';
import { useLayout } from '../../hooks/useLayout';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useProgress } from '../../hooks/useProgress';
import { spacing } from '../../styles';
import { CourseSummary } from './CourseSummary';
import { CourseDownloadControl, LessonDownloadButton } from './DownloadControls';

function CourseMap({ course }) {
  const progressByLessonId = useProgress();
  const { isLessonLocked, openLesson } = useLessonAccess();
  const { isTablet, isShort } = useLayout();
  const status = getCourseStatus(course, progressByLessonId);
  const openLessonIds = course.lessons.map(({ id }) => id).filter((id) => !isLessonLocked(id));

  return (
    <View style={[styles.page, isTablet && styles.columns]}>
      <View style={isTablet && styles.summaryColumn}>
        <CourseSummary course={course} status={status} artHeight={isTablet && !isShort ? 290 : 160}>
          {openLessonIds.length > 0 && (
            <CourseDownloadControl course={course} lessonIds={openLessonIds} />
          )}
        </CourseSummary>
      </View>
      <View style={[styles.lessons, isTablet && styles.lessonColumn]}>
        {course.lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            category={course.category}
            progress={progressByLessonId[lesson.id]}
            isNext={lesson === status.nextLesson}
            isLocked={isLessonLocked(lesson.id)}
            action={!isLessonLocked(lesson.id) && <LessonDownloadButton lesson={lesson} />}
            onPress={() => openLesson(lesson.id)}
          />
        ))}
      </View>
    </View>
  );
}

export function CourseMapScreen({ navigation, route }) {
  const catalogueQuery = useCourses();
  const course = catalogueQuery.data?.coursesById.get(route.params.courseId);
  return (
    <Screen title={course?.title ?? 'Course'} back="arrow">
      <QueryView query={catalogueQuery}>
        {() =>
          course ? (
            <CourseMap course={course} />
          ) : (
            <StatusView
              icon="library"
              title="We couldn't find that course"
              actionTitle="Browse courses"
              onAction={() => navigation.popTo('Main', { screen: 'Courses' })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  summaryColumn: { flex: 2 },
  lessonColumn: { flex: 3 },
  lessons: { gap: spacing.md },
});
