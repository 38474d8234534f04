import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Draws `shapes` of the 1000x1000 space as a square. Without `label` it is decorative. */
export const Picture = memo(function Picture({ shapes, size = '100%', label, style }) {
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={[{ width: size, aspectRatio: 1 }, style]} {...accessibilityProps}>
      <Svg width="100%" height="100%" viewBox="0 0 1000 1000">
        {shapes.map((shape, index) => (
          <Path
            key={index}
            d={shape.path}
            fill={shape.fill ?? 'none'}
            stroke={shape.stroke}
            strokeWidth={shape.width}
            strokeLinecap="round"
            strokeLinejoin="round"
            opacity={shape.opacity}
          />
        ))}
      </Svg>
    </View>
  );
});
