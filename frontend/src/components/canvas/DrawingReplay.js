import { getReplayFrame } from '@sureline/core/drawing';
import { clamp } from '@sureline/core/geometry';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { cardShadow, radii, spacing } from '../../styles';
import { IconButton } from '../ui';
import { DrawingPreview } from './DrawingPreview';

const MS_PER_STROKE = 220;
const MIN_DURATION_MS = 1500;
const MAX_DURATION_MS = 8000;

/** Shows `drawing` with a button that replays it stroke by stroke. */
export function DrawingReplay({
  drawing,
  size = '100%',
  label = 'Your drawing',
  autoPlay = false,
  buttonSize,
  style,
}) {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(autoPlay && !isMotionReduced ? 0 : 1);
  const isPlaying = progress < 1;
  const durationMs = clamp(
    drawing.strokes.length * MS_PER_STROKE,
    MIN_DURATION_MS,
    MAX_DURATION_MS,
  );

  useEffect(() => {
    if (!isPlaying) return undefined;
    const startTime = performance.now();
    let frameRequest = requestAnimationFrame(function advanceFrame() {
      setProgress((current) => Math.max(current, (performance.now() - startTime) / durationMs));
      frameRequest = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameRequest);
  }, [isPlaying, durationMs]);

  return (
    <View style={[{ width: size }, style]}>
      <DrawingPreview
        drawing={getReplayFrame(drawing, progress)}
        label={label}
        style={styles.preview}
      />
      {drawing.strokes.length > 0 && (
        <IconButton
          icon={isPlaying ? 'play-skip-forward' : 'play'}
          label={isPlaying ? 'Skip the replay' : 'Replay the drawing'}
          variant="light"
          size={buttonSize}
          style={styles.button}
          onPress={() => setProgress(isPlaying ? 1 : 0)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card },
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, ...cardShadow },
});
