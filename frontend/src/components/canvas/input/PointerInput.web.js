import { CANVAS_SIZE } from '@sureline/core/drawing';
import { clamp } from '@sureline/core/geometry';
import { useEffect, useRef } from 'react';

const PRIMARY_BUTTON = 0;
const ZOOM_PER_WHEEL_PIXEL = 0.01;
/** Limits one notch of a mouse wheel, which reports about 100 pixels, to a gentle zoom step. */
const MAX_ZOOM_WHEEL_PIXELS = 25;

const STYLE = {
  position: 'absolute',
  inset: 0,
  cursor: 'crosshair',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

function toViewPoint({ clientX, clientY }, bounds) {
  return {
    x: ((clientX - bounds.left) * CANVAS_SIZE) / bounds.width,
    y: ((clientY - bounds.top) * CANVAS_SIZE) / bounds.height,
  };
}

/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` set. */
function getWheelChange({ ctrlKey, metaKey, shiftKey, deltaX, deltaY }, bounds) {
  if (ctrlKey || metaKey) {
    const pixels = clamp(deltaY, -MAX_ZOOM_WHEEL_PIXELS, MAX_ZOOM_WHEEL_PIXELS);
    return { zoomFactor: Math.exp(-pixels * ZOOM_PER_WHEEL_PIXEL) };
  }
  const scale = CANVAS_SIZE / bounds.width;
  if (shiftKey) return { scrollX: (deltaX + deltaY) * scale };
  return { scrollX: deltaX * scale, scrollY: deltaY * scale };
}

/**
 * Reports every pointer to `onPointer`, in the event format of trackPointer. Unlike gesture
 * events, DOM pointer events include the samples between frames, each with its hardware timestamp.
 */
export function PointerInput({ onPointer }) {
  const elementRef = useRef(null);

  // React's wheel listeners are passive, so they cannot stop the browser from zooming the page.
  useEffect(() => {
    const element = elementRef.current;
    function handleWheel(event) {
      event.preventDefault();
      const bounds = element.getBoundingClientRect();
      onPointer({
        phase: 'wheel',
        ...toViewPoint(event, bounds),
        ...getWheelChange(event, bounds),
      });
    }
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [onPointer]);

  function reportSamples(phase, { currentTarget, nativeEvent }, samples = [nativeEvent]) {
    const bounds = currentTarget.getBoundingClientRect();
    for (const sample of samples) {
      onPointer({
        phase,
        id: nativeEvent.pointerId,
        pointerType: nativeEvent.pointerType,
        ...toViewPoint(sample, bounds),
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
      ref={elementRef}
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
