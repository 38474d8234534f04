import { createRandom } from '@sureline/core/random';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../styles';
import { confettiColors } from '../../styles/childColors';

const PIECE_COUNT = 42;
const FALL_TIMING = { duration: 2600, easing: Easing.out(Easing.cubic) };

const random = createRandom('confetti');
const PIECES = Array.from({ length: PIECE_COUNT }, (_value, index) => ({
  degrees: random.nextFloat(-720, 720),
  fallFactor: random.nextFloat(1, 1.8),
  style: {
    left: `${random.nextFloat(0, 98)}%`,
    top: `${(98 * index) / PIECE_COUNT}%`,
    backgroundColor: confettiColors[index % confettiColors.length],
    ...(index % 4 === 0 && { width: 14, height: 14, borderRadius: radii.pill }),
  },
}));

function ConfettiPiece({ piece: { degrees, fallFactor, style }, progress, height }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (progress.get() - 1) * fallFactor * height },
      { rotate: `${progress.get() * degrees}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, style, animatedStyle]} />;
}

/** Fills its parent with confetti that falls and settles. With reduced motion it starts settled. */
export function Confetti() {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, FALL_TIMING));
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 10, height: 20, borderRadius: 3 },
});
