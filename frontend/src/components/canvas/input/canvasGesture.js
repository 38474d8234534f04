import { CANVAS_SIZE } from '@sureline/core/drawing';
import { Gesture, PointerType } from 'react-native-gesture-handler';

/** Returns the initial value of the `state` shared value of createCanvasGesture. */
export function createGestureState() {
  return { activeEvents: {}, penPressure: 0, lastTouchDowns: [], unidentifiedDowns: [] };
}

/**
 * Gesture events have no timestamp, so they are stamped here, on the UI thread, where a busy
 * JavaScript thread cannot delay them. `source` is the gesture's name: 'pen' or 'touch'.
 */
function createReporter({ state, size, onPointer }) {
  const buildEvents = (source, phase, { changedTouches, pointerType }) => {
    'worklet';
    return changedTouches.map((touch) => ({
      source,
      phase,
      id: `${source}-${touch.id}`,
      pointerType: pointerType === PointerType.MOUSE ? 'mouse' : source,
      x: (touch.x * CANVAS_SIZE) / size,
      y: (touch.y * CANVAS_SIZE) / size,
      time: performance.now(),
      pressure: state.get().penPressure,
    }));
  };

  const reportEvents = (events) => {
    'worklet';
    const { activeEvents } = state.get();
    for (const event of events) {
      // A gesture that refuses a pointer still receives its cancellation.
      if (event.phase !== 'down' && !activeEvents[event.id]) continue;
      if (event.phase === 'down' || event.phase === 'move') activeEvents[event.id] = event;
      else delete activeEvents[event.id];
      onPointer(event);
    }
  };

  const listActiveEvents = (source) => {
    'worklet';
    return Object.values(state.get().activeEvents).filter((event) => event.source === source);
  };

  /** Ends the remaining pointers, because iOS can finalize a gesture before it reports them. */
  const releasePointers = (source, isSuccess) => {
    'worklet';
    const phase = isSuccess ? 'up' : 'cancel';
    reportEvents(listActiveEvents(source).map((event) => ({ ...event, phase })));
  };

  return { buildEvents, reportEvents, listActiveEvents, releasePointers };
}

/** Touch callbacks give each pointer's own position, from first contact. */
function createPan(handleTouches) {
  return Gesture.Pan()
    .minDistance(0)
    .onTouchesDown((event, manager) => handleTouches('down', event, manager))
    .onTouchesMove((event, manager) => handleTouches('move', event, manager))
    .onTouchesUp((event, manager) => handleTouches('up', event, manager))
    .onTouchesCancelled((event, manager) => handleTouches('cancel', event, manager));
}

function createTouchGesture(state, reporter) {
  const { buildEvents, reportEvents, listActiveEvents, releasePointers } = reporter;

  const handleTouches = (phase, touchEvent, manager) => {
    'worklet';
    const events = buildEvents('touch', phase, touchEvent);
    if (phase === 'down') {
      const isStylus = touchEvent.pointerType === PointerType.STYLUS;
      if (isStylus && listActiveEvents('pen').length === 0) {
        manager.fail();
        return;
      }
      state.get().lastTouchDowns = events;
    }
    reportEvents(events);
  };

  const handleFinalize = (_event, isSuccess) => {
    'worklet';
    releasePointers('touch', isSuccess);
  };

  return createPan(handleTouches).withTestId('touch-gesture').onFinalize(handleFinalize);
}

function createPenGesture(state, { buildEvents, reportEvents, releasePointers }) {
  const handleTouches = (phase, touchEvent, manager) => {
    'worklet';
    const { penPressure, lastTouchDowns, unidentifiedDowns } = state.get();
    const events = buildEvents('pen', phase, touchEvent);
    state.get().unidentifiedDowns = [];
    if (phase === 'down') {
      if (touchEvent.pointerType === PointerType.STYLUS || penPressure > 0) reportEvents(events);
      else state.get().unidentifiedDowns = events;
      return;
    }
    // By a pointer's second event, the touch gesture has received it too, unless it is a pen.
    const isTouch = unidentifiedDowns.some((down) =>
      lastTouchDowns.some((touchDown) => touchDown.x === down.x && touchDown.y === down.y),
    );
    if (!isTouch) reportEvents([...unidentifiedDowns, ...events]);
    // On Android, failing a gesture during its cancellation can throw.
    else if (phase === 'move') manager.fail();
  };

  // Only the pan's own events carry pressure.
  const storePressure = ({ stylusData }) => {
    'worklet';
    state.get().penPressure = stylusData?.pressure ?? 0;
  };

  const handleFinalize = (_event, isSuccess) => {
    'worklet';
    releasePointers('pen', isSuccess);
    state.get().penPressure = 0;
  };

  return createPan(handleTouches)
    .withTestId('pen-gesture')
    .onBegin(storePressure)
    .onUpdate(storePressure)
    .onFinalize(handleFinalize);
}

/**
 * Creates the gesture that reports every pointer on a square view of `size` pixels to the
 * `onPointer` worklet, in the event format of trackPointer.
 *
 * Pens and touches have separate gestures, because an iOS recognizer that tracks a palm ignores the
 * pen. `pointerType` alone cannot separate them: with both on the screen it may describe either.
 */
export function createCanvasGesture({ state, size, onPointer }) {
  const reporter = createReporter({ state, size, onPointer });
  return Gesture.Simultaneous(
    createTouchGesture(state, reporter),
    createPenGesture(state, reporter),
  );
}
