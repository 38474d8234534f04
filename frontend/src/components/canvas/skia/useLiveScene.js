import { PAPER_COLOR, buildLiveInk } from '@sureline/core/drawing';
import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { colors } from '../../../styles';
import { paintMark, recordMark, recordPicture } from './paint';
import { releasePicture } from './releasePicture';

const PREVIEW_STYLES = {
  erase: { color: PAPER_COLOR },
  fill: { color: colors.primary, width: 4 },
};

/** Records the chunks that `ink` has completed since the last frame, and returns its tail Shape. */
function advanceInk({ stroke, chunkPictures }) {
  'worklet';
  const preview = { ...stroke, ...PREVIEW_STYLES[stroke.kind] };
  const { chunks, tail } = buildLiveInk(preview, chunkPictures.length);
  for (const chunk of chunks) chunkPictures.push(recordMark(chunk));
  return tail;
}

/** Sets `sharedPicture` to `pictures` followed by `marks`, and releases its previous value. */
function replacePicture(sharedPicture, pictures, marks) {
  'worklet';
  const previous = sharedPicture.get();
  const paintScene = (canvas) => {
    for (const picture of pictures) canvas.drawPicture(picture);
    for (const mark of marks) paintMark(canvas, mark);
  };
  sharedPicture.set(pictures.length + marks.length > 0 ? recordPicture(paintScene) : null);
  if (previous) releasePicture(previous);
}

function recordFrame(state, chunksPicture, tipPicture) {
  'worklet';
  const inks = Object.values(state.inks);
  const countChunks = () => inks.reduce((total, ink) => total + ink.chunkPictures.length, 0);
  const previousChunkCount = countChunks();
  const tails = inks.map((ink) => advanceInk(ink));
  if (state.hasRemovedInk || countChunks() > previousChunkCount) {
    replacePicture(
      chunksPicture,
      inks.flatMap((ink) => ink.chunkPictures),
      [],
    );
    state.hasRemovedInk = false;
  }
  // The two views can present a frame apart, so the last chunk is painted in both.
  const lastChunks = inks.flatMap((ink) => ink.chunkPictures.slice(-1));
  replacePicture(tipPicture, lastChunks, [...tails, ...Object.values(state.marks)]);
}

/**
 * Holds everything that changes while a pen moves, as two shared SkPictures. `tipPicture` has the
 * cues and the end of each stroke, and is recorded at most once a frame. `chunksPicture` has the
 * rest, and changes only when a chunk is completed. The returned functions are worklets, and none
 * of them renders React.
 */
export function useLiveScene() {
  const state = useSharedValue({
    marks: {},
    inks: {},
    hasRemovedInk: false,
    isFrameRequested: false,
  });
  const chunksPicture = useSharedValue(null);
  const tipPicture = useSharedValue(null);

  const scene = useMemo(() => {
    const requestFrame = () => {
      'worklet';
      if (state.get().isFrameRequested) return;
      state.get().isFrameRequested = true;
      requestAnimationFrame(() => {
        state.get().isFrameRequested = false;
        recordFrame(state.get(), chunksPicture, tipPicture);
      });
    };

    /** Shows `mark` under `key`, or removes it when `mark` is null. */
    const setMark = (key, mark) => {
      'worklet';
      if (mark) state.get().marks[key] = mark;
      else delete state.get().marks[key];
      requestFrame();
    };

    /** Shows a growing `stroke`. Call it again after appending to `stroke.points`. */
    const setInk = (key, stroke) => {
      'worklet';
      const { inks } = state.get();
      inks[key] = { stroke, chunkPictures: inks[key]?.chunkPictures ?? [] };
      requestFrame();
    };

    const appendInk = (key, style, newPoints) => {
      'worklet';
      const points = state.get().inks[key]?.stroke.points ?? [];
      for (const point of newPoints) points.push(point);
      setInk(key, { ...style, points });
    };

    const removeInk = (key) => {
      'worklet';
      const { inks } = state.get();
      for (const chunkPicture of inks[key]?.chunkPictures ?? []) releasePicture(chunkPicture);
      delete inks[key];
      state.get().hasRemovedInk = true;
      requestFrame();
    };

    const clearScene = () => {
      'worklet';
      for (const key of Object.keys(state.get().inks)) removeInk(key);
      for (const key of Object.keys(state.get().marks)) setMark(key, null);
    };

    return { chunksPicture, tipPicture, setMark, setInk, appendInk, removeInk, clearScene };
  }, [chunksPicture, tipPicture, state]);

  useEffect(() => () => scheduleOnUI(scene.clearScene), [scene]);
  return scene;
}
