import { MAX_STROKE_POINTS } from '@sureline/core/drawing';
import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createPointerTracker, trackPointer } from './pointerTracker';
import { recordPoint } from './recordPoint';
import { toCanvasPoint } from './viewport';

/**
 * Returns the worklet that turns pointer events into live ink and viewport changes on the UI
 * thread. It reports strokes to `delivery` (see useStrokeDelivery) on the JavaScript thread.
 */
export function useStrokeCapture({ tool, pressureEnabled, disabled, viewport, scene, delivery }) {
  const { kind, color, width, layerId } = tool;
  const settings = useSharedValue({ disabled: true });
  const capture = useSharedValue({ tracker: createPointerTracker(), active: null, strokeCount: 0 });

  useLayoutEffect(() => {
    settings.set({ style: { kind, color, width, layerId }, pressureEnabled, disabled });
  }, [settings, kind, color, width, layerId, pressureEnabled, disabled]);

  return useMemo(() => {
    const { handleStart, handlePoint, handleFinish, handleCancel } = delivery;
    const { setInk, removeInk } = scene;

    const appendPoint = (active, event) => {
      'worklet';
      const point = recordPoint(active.stroke, {
        ...toCanvasPoint(viewport.get(), event),
        time: event.time,
        pressure: active.usesPressure ? event.pressure : 0,
      });
      if (!point) return;
      setInk(active.key, active.stroke);
      scheduleOnRN(handlePoint, point);
    };

    const startStroke = (state, event) => {
      'worklet';
      const current = settings.get();
      if (current.disabled) return;
      state.active = {
        key: `local-${state.strokeCount++}`,
        stroke: { ...current.style, hasPressure: false, points: [] },
        usesPressure:
          current.pressureEnabled && event.pointerType === 'pen' && current.style.kind !== 'fill',
      };
      scheduleOnRN(handleStart, state.active.key, current.style, event.pointerType);
      appendPoint(state.active, event);
    };

    const finishStroke = (state) => {
      'worklet';
      scheduleOnRN(handleFinish, state.active.stroke);
      state.active = null;
    };

    const extendStroke = (state, event) => {
      'worklet';
      appendPoint(state.active, event);
      // A stroke that reaches the limit continues as a new one, so no ink is lost.
      if (event.phase === 'move' && state.active.stroke.points.length === MAX_STROKE_POINTS) {
        finishStroke(state);
        startStroke(state, event);
      }
    };

    const cancelStroke = (state) => {
      'worklet';
      removeInk(state.active.key);
      scheduleOnRN(handleCancel);
      state.active = null;
    };

    return (event) => {
      'worklet';
      const state = capture.get();
      for (const action of trackPointer(state.tracker, event, viewport.get())) {
        if (action.type === 'zoom') viewport.set(action.viewport);
        else if (action.type === 'start') startStroke(state, event);
        else if (!state.active) continue;
        else if (action.type === 'extend') extendStroke(state, event);
        else if (action.type === 'finish') finishStroke(state);
        else cancelStroke(state);
      }
    };
  }, [capture, delivery, scene, settings, viewport]);
}
