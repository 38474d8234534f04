import { buildInkShape } from '@sureline/core/drawing';
import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { canvasColors } from '../../../styles/canvasColors';
import { Icon } from '../../ui';
import { toLayoutPoint } from '../input/viewport';
import { buildGhostTimeline } from './ghostTimeline';

const ICON_SIZE = 40;
/** Distance of the pencil glyph's tip from the bottom-left corner of its box. */
const TIP_INSET = 5;
const TRAIL_STYLE = { color: canvasColors.ghost, width: 10, hasPressure: false };

/**
 * Demonstrates `paths` `repeatCount` times when they change, unless motion is reduced.
 * `ref` offers `replay(replayedPaths = paths)` and `stop()`.
 */
export function GhostPen({ ref, paths, repeatCount = 1, scene, viewport, size }) {
  const { setMark } = scene;
  const [lastReplay, setLastReplay] = useState(null);
  const replay = lastReplay?.paths === paths ? lastReplay : null;
  const { polylines, keyframes, durationMs } = useMemo(
    () => buildGhostTimeline(replay?.replayedPaths ?? paths),
    [paths, replay],
  );
  const progress = useSharedValue(1);
  const keyframe = useDerivedValue(
    () => keyframes[Math.floor(progress.get() * keyframes.length)] ?? null,
  );

  useImperativeHandle(ref, () => ({
    replay: (replayedPaths) => setLastReplay({ paths, replayedPaths }),
    stop: () => progress.set(1),
  }));

  useEffect(() => {
    const reduceMotion = replay ? ReduceMotion.Never : ReduceMotion.System;
    progress.set(0);
    const timing = withTiming(1, { duration: durationMs, easing: Easing.linear, reduceMotion });
    progress.set(withRepeat(timing, repeatCount, false, undefined, reduceMotion));
    return () => scheduleOnUI(setMark, 'ghost', null);
  }, [durationMs, keyframes, progress, repeatCount, replay, setMark]);

  useAnimatedReaction(
    () => keyframe.get(),
    (current) => {
      const points = polylines[current?.polylineIndex];
      const trail = points && buildInkShape({ ...TRAIL_STYLE, points }, 0, current.pointCount);
      setMark('ghost', trail ? { ...trail, opacity: 0.45 } : null);
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toLayoutPoint(viewport.get(), keyframe.get() ?? { x: 0, y: 0 }, size);
    return {
      opacity: keyframe.get() ? 0.9 : 0,
      transform: [{ translateX: x - TIP_INSET }, { translateY: y - ICON_SIZE + TIP_INSET }],
    };
  });

  return (
    <Animated.View testID="ghost-pen" style={[styles.pen, animatedStyle]}>
      <Icon name="pencil" size={ICON_SIZE} color={canvasColors.ghost} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pen: { position: 'absolute', top: 0, left: 0 } });
