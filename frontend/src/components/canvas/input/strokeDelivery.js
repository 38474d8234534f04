import { getPolylineLength } from '@sureline/core/geometry';
import { createId } from '../../../platform/createId';

/** How long a possible palm mark waits for a pen before it counts as a stroke. */
const PALM_TIMEOUT_MS = 300;
/** Until a pen has been used, only touches shorter than this can be palm marks. */
const PALM_MAX_LENGTH = 30;

/**
 * Creates the JavaScript-thread half of stroke capture. It assigns stroke ids, drops the mark of a
 * palm that lifted just before the pen landed, and calls the listeners that `getListeners` returns:
 * onStrokeStart(header), onPoint(point, header), onStroke(stroke, key), onStrokeCancel(header, key).
 * `key` identifies the stroke's live ink.
 */
export function createStrokeDelivery(getListeners) {
  let active = null;
  let pending = null;
  let hasUsedPen = false;

  function resolvePending({ isPalm }) {
    if (!pending) return;
    const { stroke, key, timer } = pending;
    pending = null;
    clearTimeout(timer);
    if (isPalm) getListeners().onStrokeCancel(stroke, key);
    else getListeners().onStroke(stroke, key);
  }

  function handleStart(key, style, pointerType) {
    resolvePending({ isPalm: pointerType === 'pen' });
    hasUsedPen ||= pointerType === 'pen';
    active = { key, pointerType, header: { id: createId(), ...style, hasPressure: false } };
    getListeners().onStrokeStart(active.header);
  }

  function handlePoint(point) {
    if (point.p !== undefined && !active.header.hasPressure) {
      active.header = { ...active.header, hasPressure: true };
    }
    getListeners().onPoint(point, active.header);
  }

  function handleFinish(recordedStroke) {
    const { key, pointerType, header } = active;
    const stroke = { ...header, ...recordedStroke };
    const isPossiblePalm =
      pointerType === 'touch' && (hasUsedPen || getPolylineLength(stroke.points) < PALM_MAX_LENGTH);
    if (isPossiblePalm) {
      const timer = setTimeout(() => resolvePending({ isPalm: false }), PALM_TIMEOUT_MS);
      pending = { stroke, key, timer };
    } else {
      getListeners().onStroke(stroke, key);
    }
  }

  function handleCancel() {
    getListeners().onStrokeCancel(active.header, active.key);
  }

  return { handleStart, handlePoint, handleFinish, handleCancel };
}
