import { getRaceSteps, isRaceStepDrawn, selectRaceStrokes } from '@sureline/core/rooms';
import { useEffect, useRef } from 'react';
import { useLessonSession } from '../../../hooks/useLessonSession';
import { getStepStrokes } from '../../../stores/lessonWork';
import { CanvasLayout, useCanvasLayout } from '../../canvas';
import { ChildLessonLayout } from '../../child';
import {
  CoachCard,
  LessonCanvas,
  LessonToolbar,
  ReferenceButton,
  ReferenceCard,
  StepHeader,
  StepProgress,
} from '../../lesson';
import { useLessonSaving } from '../../lesson/useLessonSaving';
import { AppButton, confirmAction } from '../../ui';
import { LeaveDialog } from '../LeaveDialog';
import { RoomFrame } from '../RoomFrame';
import { OpponentBar } from './OpponentBar';

const RACE_TOOLS = ['brush'];
const SKIP_CONFIRMATION = {
  title: 'Skip this step?',
  message: "It isn't drawn yet. You can still finish the picture, but you can't win this race.",
  confirmTitle: 'Skip it',
  cancelTitle: 'Keep drawing',
};

/** Sends each completed step that the server does not have yet, those of a resumed draft too. */
function useStepSubmission({ room: { round }, ownMember, submitEvent }, { lesson, work }) {
  const submittedCountRef = useRef(ownMember.progress.stepCount);
  useEffect(() => {
    while (submittedCountRef.current < work.stepResults.length) {
      const index = submittedCountRef.current++;
      const strokes = selectRaceStrokes(getStepStrokes(work.drawing, lesson.steps[index]));
      submitEvent('race:step', { round, index, score: work.stepResults[index].score, strokes });
    }
  }, [lesson, round, submitEvent, work]);
}

/** Plays one round. The last scored step saves the picture and progress, then calls `onFinished`. */
export function RacePlayer({ session, draft, draftStorage, onFinished }) {
  const { room, lesson, ownMember, isChild } = session;
  const { isCompact } = useCanvasLayout();
  const lessonSession = useLessonSession(lesson, { draft, canUndoSteps: false });
  const { finishLesson, isFinishing } = useLessonSaving(
    lessonSession,
    { lesson, draft, draftStorage },
    onFinished,
  );
  useStepSubmission(session, lessonSession);

  const isDrawing = lessonSession.step.scored;
  const hasRequestedFinishRef = useRef(false);
  useEffect(() => {
    if (isDrawing || hasRequestedFinishRef.current) return;
    hasRequestedFinishRef.current = true;
    finishLesson();
  });

  async function handleNext() {
    const wouldForfeit =
      ownMember.progress.canWin && !room.winnerId && !isRaceStepDrawn(lessonSession.stepScore);
    if (!wouldForfeit || (await confirmAction(SKIP_CONFIRMATION))) lessonSession.completeStep();
  }

  // The header counts only the steps that are raced.
  const steps = getRaceSteps(lesson);
  const headerSession = {
    ...lessonSession,
    lesson: { ...lesson, steps },
    stepIndex: Math.min(lessonSession.stepIndex, steps.length - 1),
  };
  headerSession.step = steps[headerSession.stepIndex];

  const action = isDrawing ? (
    <AppButton
      title="Next"
      variant={lessonSession.isStepDrawn ? 'primary' : 'outline'}
      onPress={handleNext}
    />
  ) : (
    <AppButton title="Finish" loading={isFinishing} onPress={finishLesson} />
  );

  return (
    <RoomFrame
      session={session}
      variant="fixed"
      title={lesson.title}
      right={!isChild && <ReferenceButton lesson={lesson} />}
    >
      <OpponentBar session={session} />
      {isChild ? (
        <ChildLessonLayout
          session={lessonSession}
          header={<StepProgress session={headerSession} />}
          disabled={isFinishing}
          onFinish={finishLesson}
        />
      ) : (
        <CanvasLayout
          header={<StepHeader session={headerSession} />}
          aside={<ReferenceCard lesson={lesson} />}
          footer={<CoachCard session={lessonSession} action={action} />}
          footerHeight={isCompact ? 100 : 124}
          toolbar={<LessonToolbar session={lessonSession} tools={RACE_TOOLS} />}
        >
          <LessonCanvas session={lessonSession} disabled={!isDrawing} />
        </CanvasLayout>
      )}
      <LeaveDialog
        isEnabled={!isChild}
        title="Leave the race?"
        message="You can pick it up again from Multiplayer while the room is open."
      />
    </RoomFrame>
  );
}
