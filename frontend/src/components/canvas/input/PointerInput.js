import { CANVAS_SIZE } from '@sureline/core/drawing';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const POINTER_TYPES = { [PointerType.STYLUS]: 'pen', [PointerType.MOUSE]: 'mouse' };

/**
 * Reports every pointer to the `onPointer` worklet, in the event format of trackPointer.
 *
 * Touch callbacks give each pointer's own position from first contact, but only the pan's events
 * carry pressure. Neither has a timestamp, so events are stamped here, on the UI thread, where a
 * busy JavaScript thread cannot delay them.
 */
export function PointerInput({ size, onPointer }) {
  const input = useSharedValue({ pressure: 0, activeEvents: {} });

  const gesture = useMemo(() => {
    const reportTouches = (phase, { changedTouches, pointerType }) => {
      'worklet';
      const { pressure, activeEvents } = input.get();
      for (const touch of changedTouches) {
        const event = {
          phase,
          id: touch.id,
          pointerType: POINTER_TYPES[pointerType] ?? 'touch',
          x: (touch.x * CANVAS_SIZE) / size,
          y: (touch.y * CANVAS_SIZE) / size,
          time: performance.now(),
          pressure,
        };
        if (phase === 'down' || phase === 'move') activeEvents[touch.id] = event;
        else delete activeEvents[touch.id];
        onPointer(event);
      }
    };
    const storePressure = ({ stylusData }) => {
      'worklet';
      input.get().pressure = stylusData?.pressure ?? 0;
    };
    const releasePointers = () => {
      'worklet';
      for (const event of Object.values(input.get().activeEvents))
        onPointer({ ...event, phase: 'up' });
      input.set({ pressure: 0, activeEvents: {} });
    };

    return Gesture.Pan()
      .withTestId('canvas-gesture')
      .minDistance(0)
      .onTouchesDown((event) => reportTouches('down', event))
      .onTouchesMove((event) => reportTouches('move', event))
      .onTouchesUp((event) => reportTouches('up', event))
      .onTouchesCancelled((event) => reportTouches('cancel', event))
      .onBegin(storePressure)
      .onUpdate(storePressure)
      .onFinalize(releasePointers);
  }, [input, onPointer, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
