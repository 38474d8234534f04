import { LIVE_INK_INTERVAL_MS, MAX_LIVE_INK_POINTS } from './limits.js';

/** Batches the points of an unfinished stroke into `stroke:live` payloads for `sendBatch`. */
export function createLiveInkSender(sendBatch) {
  let batch = null;
  let timer;

  const createBatch = ({ id, width, hasPressure }) => ({ id, width, hasPressure, points: [] });

  function discardBatch() {
    globalThis.clearTimeout(timer);
    batch = null;
  }

  function flushBatch() {
    sendBatch(batch);
    discardBatch();
  }

  function addPoint({ x, y, p }, header) {
    if (batch && batch.id !== header.id) flushBatch();
    if (!batch) {
      batch = createBatch(header);
      timer = globalThis.setTimeout(flushBatch, LIVE_INK_INTERVAL_MS);
    }
    batch.points.push({ x, y, p });
    if (batch.points.length === MAX_LIVE_INK_POINTS) flushBatch();
  }

  /** The finished stroke carries the points that were not sent yet. */
  function finishStroke({ id }) {
    if (batch?.id === id) discardBatch();
  }

  function cancelStroke(header) {
    finishStroke(header);
    sendBatch(createBatch(header));
  }

  return { addPoint, finishStroke, cancelStroke };
}
