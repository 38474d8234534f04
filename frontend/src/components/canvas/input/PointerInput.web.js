import { CANVAS_SIZE } from '@sureline/core/drawing';

const PRIMARY_BUTTON = 0;

const STYLE = {
  position: 'absolute',
  inset: 0,
  cursor: 'crosshair',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

/**
 * Reports every pointer to `onPointer`, in the event format of trackPointer. Unlike gesture
 * events, DOM pointer events include the samples between frames, each with its hardware timestamp.
 */
export function PointerInput({ onPointer }) {
  function reportSamples(phase, { currentTarget, nativeEvent }, samples = [nativeEvent]) {
    const bounds = currentTarget.getBoundingClientRect();
    for (const sample of samples) {
      onPointer({
        phase,
        id: nativeEvent.pointerId,
        pointerType: nativeEvent.pointerType,
        x: ((sample.clientX - bounds.left) * CANVAS_SIZE) / bounds.width,
        y: ((sample.clientY - bounds.top) * CANVAS_SIZE) / bounds.height,
        time: sample.timeStamp,
        pressure: sample.pressure,
      });
    }
  }

  function handleDown(event) {
    if (event.button !== PRIMARY_BUTTON) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    reportSamples('down', event);
  }

  function handleMove(event) {
    // getCoalescedEvents exists only in secure contexts.
    const samples = event.nativeEvent.getCoalescedEvents?.();
    reportSamples('move', event, samples?.length ? samples : undefined);
  }

  return (
    <div
      style={STYLE}
      onPointerDown={handleDown}
      onPointerMove={handleMove}
      onPointerUp={(event) => reportSamples('up', event)}
      onPointerCancel={(event) => reportSamples('cancel', event)}
      onLostPointerCapture={(event) => reportSamples('cancel', event)}
      onContextMenu={(event) => event.preventDefault()}
    />
  );
}
