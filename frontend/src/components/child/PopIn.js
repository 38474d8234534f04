import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING_CONFIG = { duration: 500, dampingRatio: 0.45 };

/** Springs `children` from `initialScale` to full size on mount, unless motion is reduced. */
export function PopIn({ delayMs = 0, initialScale = 0, style, children }) {
  const scale = useSharedValue(useReducedMotion() ? 1 : initialScale);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [delayMs, scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
