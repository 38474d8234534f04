import { getHalo } from '@sureline/core';
import { buildStrokeShape } from '@sureline/core/drawing';
import { formatPolylinePath } from '@sureline/core/geometry';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Grid, Picture, Surface } from '../../components/ui';
import { colors, tones } from '../../styles';
import { canvasColors } from '../../styles/canvasColors';

/** Thin strokes are widened so that they stay visible in a thumbnail. */
const MIN_STROKE_WIDTH = 20;
const CONTEXT_ROLES = ['given', 'frame'];

const AttemptTile = memo(function AttemptTile({ strokes, marks, score, attemptNumber }) {
  const contextShapes = marks
    .filter(({ role }) => CONTEXT_ROLES.includes(role))
    .map(({ points }) => ({
      path: formatPolylinePath(points),
      stroke: canvasColors.guide,
      width: 12,
    }));
  const inkShapes = strokes.map((stroke) =>
    buildStrokeShape({ ...stroke, width: Math.max(MIN_STROKE_WIDTH, stroke.width) }),
  );
  const { foreground, background } = tones[getHalo(score)];
  return (
    <Surface
      accessible
      role="img"
      aria-label={`Attempt ${attemptNumber}, score ${score}`}
      variant="flush"
    >
      <Picture shapes={[...contextShapes, ...inkShapes]} style={styles.paper} />
      <AppText variant="label" color={foreground} centered style={{ backgroundColor: background }}>
        {score}
      </AppText>
    </Surface>
  );
});

/** Thumbnails of what the user drew in a round, each with its score. */
export function AttemptGrid({ drawnAttempts, columnCount }) {
  return (
    <Grid columnCount={columnCount}>
      {drawnAttempts.map((attempt, index) => (
        <AttemptTile key={index} attemptNumber={index + 1} {...attempt} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ paper: { backgroundColor: colors.paper } });
