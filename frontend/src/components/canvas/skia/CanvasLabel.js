import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../../styles';
import { AppText } from '../../ui';
import { toLayoutPoint } from '../input/viewport';

const EDGE_MARGIN = spacing.xs;
const PEN_LABEL_OFFSET = -24;

/** Centres its children on the shared canvas point `position`, and keeps them inside the view. */
function AnchoredPill({ position, viewport, size, offsetY = 0, style, children }) {
  const layout = useSharedValue(null);
  const animatedStyle = useAnimatedStyle(() => {
    const { width, height } = layout.get() ?? { width: 0, height: 0 };
    const { x, y } = toLayoutPoint(viewport.get(), position.get(), size);
    const getOffset = (center, length) =>
      Math.max(EDGE_MARGIN, Math.min(size - length - EDGE_MARGIN, center - length / 2));
    return {
      opacity: layout.get() ? 1 : 0,
      transform: [
        { translateX: getOffset(x, width) },
        { translateY: getOffset(y + offsetY, height) },
      ],
    };
  });

  function handleLayout({ nativeEvent }) {
    layout.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  return (
    <Animated.View onLayout={handleLayout} style={[styles.pill, style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function MarkLabel({ mark, ...viewProps }) {
  const { x, y, text, color, fill = colors.surface } = mark;
  const position = useDerivedValue(() => ({ x, y }));
  return (
    <AnchoredPill position={position} style={{ backgroundColor: fill }} {...viewProps}>
      <AppText variant="strong" color={color}>
        {text}
      </AppText>
    </AnchoredPill>
  );
}

export function PenLabel({ pen, ...viewProps }) {
  if (!pen.label) return null;
  return (
    <AnchoredPill
      position={pen.position}
      offsetY={PEN_LABEL_OFFSET}
      style={[styles.penPill, { borderColor: pen.color }]}
      {...viewProps}
    >
      <AppText variant="caption" numberOfLines={1}>
        {pen.label}
      </AppText>
    </AnchoredPill>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  penPill: { maxWidth: 160, borderWidth: 2, backgroundColor: colors.surface },
});
