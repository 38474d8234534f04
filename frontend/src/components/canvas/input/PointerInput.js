import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { createCanvasGesture, createGestureState } from './canvasGesture';

/** Reports every pointer to the `onPointer` worklet, in the event format of trackPointer. */
export function PointerInput({ size, onPointer }) {
  const state = useSharedValue(createGestureState());
  const gesture = useMemo(
    () => createCanvasGesture({ state, size, onPointer }),
    [state, size, onPointer],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
