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

function paintInk(canvas, { stroke, chunkPictures }) {
  'worklet';
  const preview = { ...stroke, ...PREVIEW_STYLES[stroke.kind] };
  const { chunks, tail } = buildLiveInk(preview, chunkPictures.length);
  for (const chunk of chunks) chunkPictures.push(recordMark(chunk));
  for (const chunkPicture of chunkPictures) canvas.drawPicture(chunkPicture);
  paintMark(canvas, tail);
}

function recordScene({ marks, inks }) {
  'worklet';
  if (Object.keys(marks).length + Object.keys(inks).length === 0) return null;
  return recordPicture((canvas) => {
    for (const mark of Object.values(marks)) paintMark(canvas, mark);
    for (const ink of Object.values(inks)) paintInk(canvas, ink);
  });
}

/**
 * Holds everything that changes while a pen moves, and records it to the shared value `picture` at
 * most once a frame. The returned functions are worklets, and none of them renders React.
 */
export function useLiveScene() {
  const state = useSharedValue({ marks: {}, inks: {}, isFrameRequested: false });
  const picture = useSharedValue(null);

  const scene = useMemo(() => {
    const requestFrame = () => {
      'worklet';
      if (state.get().isFrameRequested) return;
      state.get().isFrameRequested = true;
      requestAnimationFrame(() => {
        const previous = picture.get();
        state.get().isFrameRequested = false;
        picture.set(recordScene(state.get()));
        if (previous) releasePicture(previous);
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
      requestFrame();
    };

    const clearScene = () => {
      'worklet';
      for (const key of Object.keys(state.get().inks)) removeInk(key);
      for (const key of Object.keys(state.get().marks)) setMark(key, null);
    };

    return { picture, setMark, setInk, appendInk, removeInk, clearScene };
  }, [picture, state]);

  useEffect(() => () => scheduleOnUI(scene.clearScene), [scene]);
  return scene;
}
