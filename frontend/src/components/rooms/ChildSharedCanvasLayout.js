import { useGoBack } from '../../hooks/useGoBack';
import { ChildCanvasLayout, RoundButton, SpeechBubble, useSpokenText } from '../child';
import { Picture } from '../ui';
import { ParticipantList } from './ParticipantList';

export const CHILD_BRUSH_WIDTHS = { thin: 14, thick: 36 };

const SAMPLE_PATH = 'M170 640C300 180 480 260 500 500S700 820 830 360';
const SAMPLE_WIDTH_SCALE = 6;
const SAMPLE_SIZE = 40;

function getChildPrompt({ status, room, ownMember }) {
  if (status === 'reconnecting') return { text: 'Reconnecting…', detail: 'Keep drawing!' };
  if (status === 'ended')
    return { text: 'All done!', detail: 'Press the green tick.', isFinished: true };
  const otherMembers = room.members.filter((member) => member !== ownMember);
  if (otherMembers.length > 0 && otherMembers.every((member) => member.status === 'left')) {
    const detail = 'Press the green tick when you have finished.';
    return { text: "It's just you now!", detail, isFinished: true };
  }
  if (room.prompt) return { text: room.prompt, detail: "Let's draw it together!" };
  return { text: "Let's draw together!", detail: 'Everyone has their own colour.' };
}

function BrushWidthButton({ tool: { color, width }, onChange }) {
  const isThick = width === CHILD_BRUSH_WIDTHS.thick;
  const sample = { path: SAMPLE_PATH, stroke: color, width: width * SAMPLE_WIDTH_SCALE };
  return (
    <RoundButton
      label="Thick brush"
      selected={isThick}
      onPress={() => onChange(isThick ? CHILD_BRUSH_WIDTHS.thin : CHILD_BRUSH_WIDTHS.thick)}
    >
      <Picture shapes={[sample]} size={SAMPLE_SIZE} />
    </RoundButton>
  );
}

/** Frames a shared canvas (`children`) with the controls that a child knows from lessons. */
export function ChildSharedCanvasLayout({ session, tool, onWidthChange, ...layoutProps }) {
  const goBack = useGoBack();
  const { text, detail, isFinished = false } = getChildPrompt(session);
  const instruction = `${text}\n${detail}`;
  useSpokenText(instruction);
  return (
    <ChildCanvasLayout
      header={<ParticipantList session={session} />}
      prompt={<SpeechBubble text={text} detail={detail} />}
      instruction={instruction}
      toolButton={<BrushWidthButton tool={tool} onChange={onWidthChange} />}
      next={{ isReady: isFinished, icon: 'checkmark-sharp', label: 'Finish', onPress: goBack }}
      {...layoutProps}
    />
  );
}
