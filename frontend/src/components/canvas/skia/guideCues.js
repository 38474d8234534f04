import { scheduleOnUI } from 'react-native-worklets';
import { canvasColors } from '../../../styles/canvasColors';

const LIT_MARGIN = 16;
const DRIFT_STYLE = { radius: 56, fill: canvasColors.drift, opacity: 0.28 };

/** Creates the cues shown in `scene` while the pen is down: the lit guide and the drift glow. */
export function createGuideCues({ setMark }) {
  let litPath = '';
  let litEnd = null;
  let pen = null;
  let isDrifting = false;

  function updateDriftMark() {
    scheduleOnUI(
      setMark,
      'drift',
      isDrifting && pen ? { ...DRIFT_STYLE, x: pen.x, y: pen.y } : null,
    );
  }

  function movePen({ x, y }, width) {
    pen = { x, y, width };
    if (isDrifting) updateDriftMark();
  }

  function setDrifting(value) {
    if (isDrifting === value) return;
    isDrifting = value;
    updateDriftMark();
  }

  /** Lights `segments` (`[x1, y1, x2, y2]` each), joining neighbours so that the path stays cheap. */
  function lightSegments(segments) {
    if (segments.length === 0 || !pen) return;
    for (const segment of segments) {
      const [x1, y1, x2, y2] = segment.map((value) => value.toFixed(1));
      const ends = [`${x1} ${y1}`, `${x2} ${y2}`];
      const [start, end] = ends[1] === litEnd ? ends.reverse() : ends;
      litPath += start === litEnd ? `L${end}` : `M${start}L${end}`;
      litEnd = end;
    }
    const width = pen.width + LIT_MARGIN;
    scheduleOnUI(setMark, 'lit', {
      path: litPath,
      stroke: canvasColors.guideLit,
      width,
      opacity: 0.3,
    });
  }

  function clearCues() {
    litPath = '';
    litEnd = null;
    pen = null;
    setDrifting(false);
    scheduleOnUI(setMark, 'lit', null);
  }

  return { movePen, setDrifting, lightSegments, clearCues };
}
