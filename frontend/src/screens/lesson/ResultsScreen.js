import { StyleSheet, View } from 'react-native';
import { useCanvasLayout } from '../../components/canvas';
import { InterstitialGate } from '../../components/ads';
import { AppButton, LoadingView, Screen, StatusView } from '../../components/ui';
import { useLessonSummary } from '../../hooks/useCourses';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useCurrentUser } from '../../stores/sessionStore';
import { spacing } from '../../styles';
import { readLessonResult } from '../../sync/lessonResults';
import { ResultSummary } from './ResultSummary';

const TITLES_BY_STARS = { 1: 'You finished it!', 2: 'Nicely drawn!', 3: 'Beautifully drawn!' };

export function ResultsScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const userId = useCurrentUser()?.id;
  const { data: result, isPending } = useDeviceQuery(() => readLessonResult(userId, lessonId));
  const { isTablet, isCompact } = useCanvasLayout();
  const { isLessonLocked } = useLessonAccess();
  const summary = useLessonSummary(lessonId);
  const nextLesson = summary?.course.lessons.find(({ order }) => order > summary.order);

  const openTab = (screen) => navigation.popTo('Main', { screen });

  function openNextLesson() {
    if (isLessonLocked(nextLesson.id)) navigation.navigate('Paywall');
    else navigation.replace('Lesson', { lessonId: nextLesson.id });
  }

  if (!result) {
    return (
      <Screen title="Results" back="close">
        {isPending ? (
          <LoadingView />
        ) : (
          <StatusView
            icon="images"
            title="These results are no longer here"
            message="Every picture you finish is kept in your Gallery."
            actionTitle="Open Gallery"
            onAction={() => openTab('Gallery')}
          />
        )}
      </Screen>
    );
  }

  const hasButtonRow = isTablet || isCompact;
  const buttonStyle = hasButtonRow && styles.wideButton;
  const buttons = (
    <View style={[styles.buttons, hasButtonRow && styles.buttonRow]}>
      {nextLesson ? (
        <AppButton
          title="Next lesson"
          icon={isLessonLocked(nextLesson.id) ? 'lock-closed' : undefined}
          style={buttonStyle}
          onPress={openNextLesson}
        />
      ) : (
        <AppButton title="More courses" style={buttonStyle} onPress={() => openTab('Courses')} />
      )}
      <AppButton
        title="Home"
        variant="outline"
        style={buttonStyle}
        onPress={() => openTab('Home')}
      />
    </View>
  );

  return (
    <InterstitialGate>
      <Screen title={TITLES_BY_STARS[result.stars]} footer={buttons}>
        <ResultSummary result={result} category={summary?.course.category} />
      </Screen>
    </InterstitialGate>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  buttonRow: { flexDirection: 'row-reverse', gap: spacing.lg },
  wideButton: { flex: 1 },
});
