import { formatPolylinePath } from '@sureline/core/geometry';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, tones } from '../../styles';

const PADDING = 6;
/** Smallest range of values that fills the height, so that a change of one point looks small. */
const MIN_VALUE_RANGE = 20;

function plotValues(values, width, height) {
  const series = values.length === 1 ? [values[0], values[0]] : values;
  const [min, max] = [Math.min(...series), Math.max(...series)];
  const scale = (height - 2 * PADDING) / Math.max(MIN_VALUE_RANGE, max - min);
  return series.map((value, index) => ({
    x: PADDING + ((width - 2 * PADDING) * index) / (series.length - 1),
    y: height / 2 - (value - (min + max) / 2) * scale,
  }));
}

/** A line chart of one or more `values`, as wide as its parent. `label` is the spoken description. */
export function TrendChart({ values, label, height = 56, style }) {
  const [width, setWidth] = useState(0);
  const points = plotValues(values, width, height);
  const lastPoint = points[points.length - 1];
  const area = [...points, { x: lastPoint.x, y: height }, { x: PADDING, y: height }];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[{ height }, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width="100%" height={height}>
          <Path d={formatPolylinePath(area, { isClosed: true })} fill={tones.blue.background} />
          <Path
            d={formatPolylinePath(points)}
            fill="none"
            stroke={colors.blue}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.blue} />
        </Svg>
      )}
    </View>
  );
}
