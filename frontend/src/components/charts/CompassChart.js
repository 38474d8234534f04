import { clamp, formatPolylinePath, interpolate } from '@sureline/core/geometry';
import { DIRECTION_NAMES, getDirectionHeading } from '@sureline/core/trainers';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { colors, fonts, tones } from '../../styles';

const RING_FRACTIONS = [1 / 3, 2 / 3, 1];
/** Scores at or below MIN_PLOTTED_SCORE sit at MIN_RADIUS_FRACTION, so that differences show. */
const MIN_PLOTTED_SCORE = 40;
const MIN_RADIUS_FRACTION = 0.15;
const LABEL_MARGIN = 30;
const LABEL_FONT_SIZE = 14;

function getRadiusFraction(score) {
  const fraction = clamp((score - MIN_PLOTTED_SCORE) / (100 - MIN_PLOTTED_SCORE), 0, 1);
  return interpolate(MIN_RADIUS_FRACTION, 1, fraction);
}

function getPosition(direction, distance) {
  const heading = getDirectionHeading(direction);
  return { x: distance * Math.cos(heading), y: distance * Math.sin(heading) };
}

function describeScores(scores) {
  const parts = scores.map(
    (score, index) => `${DIRECTION_NAMES[index]} ${score ?? 'not measured'}`,
  );
  return `Scores by stroke direction: ${parts.join(', ')}`;
}

/** A radar chart of a skill profile's `compass`. `variant` 'labelled' prints each score. */
export function CompassChart({ compass: { scores, weakest }, size, variant = 'plain' }) {
  const hasLabels = variant === 'labelled';
  const radius = size / 2 - (hasLabels ? LABEL_MARGIN : 6);
  const vertices = scores.flatMap((score, direction) =>
    score === null
      ? []
      : { direction, ...getPosition(direction, radius * getRadiusFraction(score)) },
  );
  const spokes = scores.map((_score, direction) =>
    formatPolylinePath([{ x: 0, y: 0 }, getPosition(direction, radius)]),
  );

  return (
    <View accessible role="img" aria-label={describeScores(scores)}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Path d={spokes.join('')} stroke={colors.track} />
        {RING_FRACTIONS.map((fraction) => (
          <Circle key={fraction} r={radius * fraction} fill="none" stroke={colors.border} />
        ))}
        {vertices.length > 2 && (
          <Path
            d={formatPolylinePath(vertices, { isClosed: true })}
            fill={colors.blue}
            fillOpacity={0.2}
            stroke={colors.blue}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        {vertices.map(({ direction, x, y }) => (
          <Circle
            key={direction}
            cx={x}
            cy={y}
            r={direction === weakest ? 5 : 2.5}
            fill={direction === weakest ? colors.orange : colors.blue}
          />
        ))}
        {hasLabels &&
          scores.map((score, direction) => {
            const { x, y } = getPosition(direction, radius + LABEL_MARGIN / 2 + 2);
            return (
              <Text
                key={direction}
                x={x}
                y={y + LABEL_FONT_SIZE / 3}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={LABEL_FONT_SIZE}
                fill={direction === weakest ? tones.orange.foreground : colors.textMuted}
              >
                {score ?? '–'}
              </Text>
            );
          })}
      </Svg>
    </View>
  );
}
