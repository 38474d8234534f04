import { formatPolylinePath } from '@sureline/core/geometry';
import { colors, tones } from '../../styles';
import { canvasColors } from '../../styles/canvasColors';
import { createSpotMark, createStartMarks } from '../canvas';

const PATH_STYLES = {
  given: { stroke: colors.ink, width: 8 },
  frame: { stroke: canvasColors.guide, width: 5 },
  area: { stroke: canvasColors.guide, width: 3, fill: tones.blue.background },
  axis: { stroke: canvasColors.guide, width: 5, dash: [8, 16] },
  hint: { stroke: colors.blue, width: 7, dash: [1, 18] },
  ideal: { stroke: colors.green, width: 7, dash: [20, 18], isOverInk: true },
  extension: { stroke: colors.orange, width: 4 },
};

const DOT_STYLES = {
  start: { radius: 17, fill: colors.blue, stroke: colors.surface, width: 5, isOverInk: true },
  target: { radius: 14, fill: colors.surface, stroke: colors.blue, width: 8 },
  anchor: { radius: 9, fill: colors.ink },
};

function convertMark({ type, role, points }, helpStrength) {
  if (role === 'fault') return createSpotMark(points[0], 'amber');
  if (type === 'dot') return { ...points[0], ...DOT_STYLES[role] };
  const path = formatPolylinePath(points);
  if (type === 'arrow') return createStartMarks(path);
  return { path, ...PATH_STYLES[role], opacity: role === 'hint' ? helpStrength : 1 };
}

/** Converts a trainer's semantic `marks` to marks of DrawingCanvas. */
export function toCanvasMarks(marks, helpStrength = 0) {
  return marks.flatMap((mark) => convertMark(mark, helpStrength));
}

/** Returns the semantic marks for the current `phase` of a useTrainerRound session. */
export function getSessionMarks({ phase, round: { exercise, judgement } }) {
  if (phase === 'preview') return exercise.preview.marks;
  if (phase === 'drawing') return exercise.marks;
  return [...exercise.marks.filter(({ role }) => role !== 'hint'), ...judgement.marks];
}
