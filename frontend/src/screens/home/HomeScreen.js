import { useNavigation } from '@react-navigation/native';
import { pickCurrentCourse } from '@sureline/core/curriculum';
import { getTrainerInfo } from '@sureline/core/trainers';
import { StyleSheet, View } from 'react-native';
import { TeacherShortcut } from '../../components/classroom';
import { ProfileSwitchButton } from '../../components/family';
import { WarmUpCard } from '../../components/trainers';
import { QueryView, Screen, Tag } from '../../components/ui';
import { useCourses } from '../../hooks/useCourses';
import { useDaily } from '../../hooks/useDaily';
import { useLayout } from '../../hooks/useLayout';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useProgress } from '../../hooks/useProgress';
import { useStreak } from '../../hooks/useStreak';
import { DEFAULT_WARM_UP_MINUTES, useWarmUpPlan } from '../../hooks/useWarmUpPlan';
import { useCurrentUser } from '../../stores/sessionStore';
import { spacing } from '../../styles';
import { ContinueCard } from './ContinueCard';
import { DailyCard } from './DailyCard';
import { RelaxRow } from './RelaxRow';
import { ShortcutCard } from './ShortcutCard';

function StreakTag() {
  const { streakDays } = useStreak();
  return (
    <Tag
      accessible
      role="img"
      aria-label={`${streakDays}-day streak`}
      label={String(streakDays)}
      icon="flame"
      tone={streakDays > 0 ? 'orange' : 'gray'}
      style={styles.streak}
    />
  );
}

function WarmUpShortcut() {
  const navigation = useNavigation();
  const [firstItem] = useWarmUpPlan().items;
  return (
    <ShortcutCard
      icon="stopwatch"
      tone="green"
      title="Warm-up"
      caption={`${getTrainerInfo(firstItem.trainerId).title} first`}
      onPress={() => navigation.navigate('WarmUp', { minutes: DEFAULT_WARM_UP_MINUTES })}
    />
  );
}

function HomeCards({ catalogue, hasWarmUpShortcut }) {
  const navigation = useNavigation();
  const { skillLevel } = useCurrentUser();
  const progressByLessonId = useProgress();
  const dailyLesson = catalogue.lessonsById.get(useDaily().lessonId);
  const { isDailyDone } = useStreak();
  const { isLessonLocked, openLesson } = useLessonAccess();
  const { isTablet, isLandscape } = useLayout();
  const hasColumns = isTablet && isLandscape;
  const currentCourse = pickCurrentCourse({
    courses: catalogue.courses,
    progressByLessonId,
    skillLevel,
    isLessonLocked,
  });

  return (
    <View style={[styles.cards, hasColumns && styles.row]}>
      {dailyLesson && (
        <DailyCard
          lesson={dailyLesson}
          isDone={isDailyDone}
          isStarted={progressByLessonId[dailyLesson.id]?.status === 'in_progress'}
          onPress={() => openLesson(dailyLesson.id)}
          style={hasColumns && styles.wideColumn}
        />
      )}
      <View style={[styles.cards, hasColumns && styles.narrowColumn]}>
        {currentCourse && (
          <ContinueCard
            {...currentCourse}
            onPress={() => navigation.navigate('CourseMap', { courseId: currentCourse.course.id })}
          />
        )}
        <View style={styles.row}>
          {hasWarmUpShortcut && <WarmUpShortcut />}
          <ShortcutCard
            icon="people"
            title="Multiplayer"
            caption="Draw with a friend"
            onPress={() => navigation.navigate('Multiplayer')}
          />
        </View>
      </View>
    </View>
  );
}

export function HomeScreen() {
  const catalogueQuery = useCourses();
  const isExperienced = useCurrentUser().skillLevel === 'experienced';
  return (
    <Screen title="Sureline" left={<ProfileSwitchButton />} right={<StreakTag />}>
      {isExperienced && <WarmUpCard />}
      <QueryView query={catalogueQuery}>
        {(catalogue) => (
          <>
            <TeacherShortcut />
            <HomeCards catalogue={catalogue} hasWarmUpShortcut={!isExperienced} />
            <RelaxRow lessons={catalogue.lessons} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  streak: { marginRight: spacing.sm },
  cards: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  wideColumn: { flex: 3 },
  narrowColumn: { flex: 2 },
});
