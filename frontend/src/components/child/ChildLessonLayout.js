import { snapFillToRegion } from '@sureline/core/family';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LessonCanvas, StepProgress } from '../lesson';
import { ChildCanvasLayout } from './ChildCanvasLayout';
import { getLessonPrompt } from './childPrompts';
import { CrayonPicker } from './CrayonPicker';
import { SpeechBubble } from './SpeechBubble';
import { useSpokenText } from './useSpokenText';

/** After each stroke that leaves the step unfinished, the ghost pen shows the remaining guides. */
function useGhostReminder({ feedback, isStepDrawn, replayGhost }) {
  const isMotionReduced = useReducedMotion();
  const shownFeedbackRef = useRef(feedback);
  useEffect(() => {
    if (feedback === shownFeedbackRef.current) return;
    shownFeedbackRef.current = feedback;
    if (feedback && !isStepDrawn && !isMotionReduced) replayGhost();
  });
}

/**
 * A child's view of `session` (from useLessonSession), for a 'fixed' Screen. It needs no reading:
 * every prompt is spoken and every control is a picture. `header` replaces the step progress.
 */
export function ChildLessonLayout({
  session,
  header,
  disabled = false,
  onNext = session.completeStep,
  onFinish,
}) {
  const { lesson, step, stepStrokes, remainingGuideIndexes } = session;
  const { instruction, spokenText, ...bubble } = getLessonPrompt(session);
  useSpokenText(spokenText, session.feedback);
  useGhostReminder(session);

  const addStroke = (stroke) =>
    session.addStroke(snapFillToRegion(stroke, step, remainingGuideIndexes));
  // Next needs one stroke, so that a double tap does not skip the following step.
  const next = step.scored
    ? {
        isReady: session.isStepDrawn,
        disabled: disabled || stepStrokes.length === 0,
        onPress: onNext,
      }
    : { isReady: true, icon: 'checkmark-sharp', label: 'Finish', disabled, onPress: onFinish };

  return (
    <ChildCanvasLayout
      progress={header ?? <StepProgress session={session} />}
      picture={lesson.picture}
      prompt={
        step.scored ? (
          <SpeechBubble {...bubble} />
        ) : (
          <CrayonPicker
            value={session.tool.color}
            onChange={(color) => session.changeTool({ color })}
          />
        )
      }
      instruction={instruction}
      canUndo={session.canUndo && !disabled}
      onUndo={session.undo}
      onShow={step.scored ? session.replayGhost : undefined}
      next={next}
    >
      <LessonCanvas session={{ ...session, addStroke }} showsScore={false} disabled={disabled} />
    </ChildCanvasLayout>
  );
}
