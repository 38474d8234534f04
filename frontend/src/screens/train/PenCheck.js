import { useState } from 'react';
import { CanvasLayout, DrawingCanvas } from '../../components/canvas';
import { Screen, showErrorToast, StatusView, TipCard } from '../../components/ui';
import { useCurrentUser } from '../../stores/sessionStore';
import { recordPenUse } from '../../sync/pressurePen';
import { saveProfileFields } from '../../sync/profileSync';
import { RoundHeader } from './RoundHeader';

const PROMPT = {
  title: 'This one needs a pressure pen',
  instruction: 'Have one? Draw a line below, and the trainer will open.',
};
const REASON =
  'A finger, a mouse or a plain stylus cannot tell the screen how hard you press. Until you use a pressure pen, your warm-ups leave this trainer out.';

/** Explains why Pressure is unavailable, and detects a pen from a test stroke. */
export function PenCheck({ title }) {
  const user = useCurrentUser();
  const [strokes, setStrokes] = useState([]);

  function handleStroke(stroke) {
    recordPenUse(user.id, stroke);
    setStrokes(stroke.hasPressure ? [] : [stroke]);
  }

  function enablePressure() {
    saveProfileFields(user.id, { pressureEnabled: true }).catch((error) =>
      showErrorToast("That wasn't saved", error),
    );
  }

  if (!user.pressureEnabled) {
    return (
      <Screen title={title} back="close">
        <StatusView
          icon="pencil"
          title="Pressure sensitivity is off"
          message="This trainer measures how hard you press with a pen, so it needs that setting."
          actionTitle="Turn it on"
          onAction={enablePressure}
        />
      </Screen>
    );
  }
  const tipTitle = strokes.length > 0 ? 'That line had no pressure.' : 'Why a pen?';
  return (
    <Screen variant="fixed" title={title} back="close">
      <CanvasLayout
        header={<RoundHeader prompt={PROMPT} />}
        footer={<TipCard icon="pencil" tone="blue" title={tipTitle} message={REASON} />}
        footerHeight={170}
      >
        <DrawingCanvas strokes={strokes} onStroke={handleStroke} />
      </CanvasLayout>
    </Screen>
  );
}
