import { useEffect, useMemo, useState } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

/**
 * Shows other people's unfinished strokes in `scene` until they appear in `strokes`. `pens` lists
 * each one's `{id, label, color, position}`; it changes once per stroke, not once per point.
 */
export function useRemoteInk(scene, strokes) {
  const [pensById] = useState(() => new Map());
  const [pens, setPens] = useState([]);

  const actions = useMemo(() => {
    function appendLiveInk({ id, label, color, width, hasPressure, points }) {
      if (points.length === 0) return;
      const { x, y } = points[points.length - 1];
      scheduleOnUI(scene.appendInk, `remote-${id}`, { color, width, hasPressure }, [...points]);
      if (pensById.has(id)) {
        pensById.get(id).position.set({ x, y });
      } else {
        pensById.set(id, { id, label, color, position: makeMutable({ x, y }) });
        setPens([...pensById.values()]);
      }
    }

    function removeLiveInk(id) {
      if (!pensById.delete(id)) return;
      scheduleOnUI(scene.removeInk, `remote-${id}`);
      setPens([...pensById.values()]);
    }

    return { appendLiveInk, removeLiveInk };
  }, [pensById, scene]);

  useEffect(() => {
    if (pens.length === 0) return;
    for (const stroke of strokes) actions.removeLiveInk(stroke.id);
  }, [actions, pens, strokes]);

  return { pens, ...actions };
}
