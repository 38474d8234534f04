import { CanvasLayout, useCanvasLayout, ZoomHint } from '../../components/canvas';
import {
  CoachCard,
  LessonCanvas,
  LessonLoader,
  LessonToolbar,
  ReferenceButton,
  ReferenceCard,
  StepHeader,
} from '../../components/lesson';
import { useLessonSaving } from '../../components/lesson/useLessonSaving';
import { AppButton, Screen, StatusView } from '../../components/ui';
import { useLessonSession } from '../../hooks/useLessonSession';

function LessonPlayer({ loaded, onFinished }) {
  const { lesson, draft } = loaded;
  const { isCompact } = useCanvasLayout();
  const session = useLessonSession(lesson, { draft });
  const { isFinishing, finishLesson } = useLessonSaving(session, loaded, onFinished);

  const action = session.step.scored ? (
    <AppButton
      title="Next"
      variant={session.isStepDrawn ? 'primary' : 'outline'}
      onPress={session.completeStep}
    />
  ) : (
    <AppButton title="Finish" loading={isFinishing} onPress={finishLesson} />
  );

  return (
    <Screen
      variant="fixed"
      title={lesson.title}
      back="close"
      right={<ReferenceButton lesson={lesson} onRestart={session.restartLesson} />}
    >
      <CanvasLayout
        header={<StepHeader session={session} />}
        aside={
          <>
            <ReferenceCard lesson={lesson} />
            <ZoomHint />
          </>
        }
        footer={<CoachCard session={session} action={action} />}
        footerHeight={isCompact ? 100 : 136}
        toolbar={<LessonToolbar session={session} />}
      >
        <LessonCanvas session={session} disabled={isFinishing} />
      </CanvasLayout>
    </Screen>
  );
}

export function LessonScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const lockedView = (
    <StatusView
      icon="lock-closed"
      title="This lesson is part of Premium"
      message="Premium opens every course. Today's lesson is always free."
      actionTitle="See Premium"
      onAction={() => navigation.navigate('Paywall')}
    />
  );
  return (
    <LessonLoader key={lessonId} lessonId={lessonId} lockedView={lockedView}>
      {(loaded) => (
        <LessonPlayer
          loaded={loaded}
          onFinished={() => navigation.replace('Results', { lessonId })}
        />
      )}
    </LessonLoader>
  );
}
