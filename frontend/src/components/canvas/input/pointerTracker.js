import { getPinchViewport, getWheelViewport, startPinch } from './viewport';

/** A touch that lands this soon after the pen lifts or hovers is the hand that holds it. */
const PEN_COOLDOWN_MS = 300;
/** A second finger starts a pinch only while the first finger's stroke is this recent or short. */
const PINCH_WINDOW_MS = 250;
const PINCH_MAX_TRAVEL = 40;

export function createPointerTracker() {
  'worklet';
  return { drawingPointer: null, pinch: null, lastPenTime: -Infinity };
}

function startStroke(tracker, event) {
  'worklet';
  tracker.pinch = null;
  tracker.drawingPointer = { ...event, travel: 0 };
  return { type: 'start' };
}

function handleDown(tracker, event, viewport) {
  'worklet';
  const { drawingPointer, pinch } = tracker;
  if (drawingPointer && drawingPointer.pointerType !== 'touch') return [];
  if (event.pointerType !== 'touch') {
    const startAction = startStroke(tracker, event);
    return drawingPointer ? [{ type: 'cancel' }, startAction] : [startAction];
  }
  if (pinch) {
    const [remaining, second] = pinch.touches;
    if (!second)
      tracker.pinch = { ...startPinch(viewport, remaining, event), touches: [remaining, event] };
    return [];
  }
  if (!drawingPointer) {
    return event.time - tracker.lastPenTime < PEN_COOLDOWN_MS ? [] : [startStroke(tracker, event)];
  }
  const isEstablished =
    event.time - drawingPointer.time > PINCH_WINDOW_MS && drawingPointer.travel > PINCH_MAX_TRAVEL;
  if (isEstablished) return [];
  tracker.drawingPointer = null;
  tracker.pinch = {
    ...startPinch(viewport, drawingPointer, event),
    touches: [drawingPointer, event],
  };
  return [{ type: 'cancel' }];
}

function handlePinchEvent(tracker, event) {
  'worklet';
  const { touches } = tracker.pinch;
  const index = touches.findIndex((touch) => touch.id === event.id);
  if (index === -1) return [];
  if (event.phase !== 'move') {
    touches.splice(index, 1);
    if (touches.length === 0) tracker.pinch = null;
    return [];
  }
  touches[index] = event;
  if (touches.length < 2) return [];
  return [{ type: 'zoom', viewport: getPinchViewport(tracker.pinch, touches[0], touches[1]) }];
}

function handleDrawingEvent(tracker, event) {
  'worklet';
  const pointer = tracker.drawingPointer;
  if (event.phase === 'move') {
    pointer.travel += Math.hypot(event.x - pointer.x, event.y - pointer.y);
    pointer.x = event.x;
    pointer.y = event.y;
    return [{ type: 'extend' }];
  }
  tracker.drawingPointer = null;
  if (pointer.pointerType === 'pen') tracker.lastPenTime = event.time;
  if (event.phase === 'up') return [{ type: 'extend' }, { type: 'finish' }];
  // The system cancels a touch that it identifies as a palm. An interrupted pen keeps its ink.
  return [{ type: pointer.pointerType === 'touch' ? 'cancel' : 'finish' }];
}

function handleWheel(tracker, event, viewport) {
  'worklet';
  if (tracker.drawingPointer) return [];
  return [{ type: 'zoom', viewport: getWheelViewport(viewport, event) }];
}

/**
 * Decides which pointer draws, which ones pinch and which are palms. Mutates `tracker`.
 *
 * @param event `{phase: 'down'|'move'|'up'|'cancel', id, pointerType: 'pen'|'touch'|'mouse', x, y,
 *   time, pressure}`, with x and y in view units; or phase 'wheel' with the fields that
 *   getWheelViewport reads
 * @returns actions of type 'start', 'extend', 'finish', 'cancel' or 'zoom' (with `viewport`)
 */
export function trackPointer(tracker, event, viewport) {
  'worklet';
  if (event.phase === 'wheel') return handleWheel(tracker, event, viewport);
  if (event.phase === 'down') return handleDown(tracker, event, viewport);
  if (tracker.drawingPointer?.id === event.id) return handleDrawingEvent(tracker, event);
  if (event.pointerType === 'pen' && event.phase === 'move') tracker.lastPenTime = event.time;
  return tracker.pinch ? handlePinchEvent(tracker, event) : [];
}
