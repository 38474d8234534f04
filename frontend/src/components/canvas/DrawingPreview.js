import { CANVAS_SIZE, buildStrokeShape, getPaintPasses } from '@sureline/core/drawing';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Mask, Path, Rect } from 'react-native-svg';
import { colors } from '../../styles';

const CANVAS_BOUNDS = { x: 0, y: 0, width: CANVAS_SIZE, height: CANVAS_SIZE };

const StrokePath = memo(function StrokePath({ stroke }) {
  const shape = buildStrokeShape(stroke.kind === 'erase' ? { ...stroke, color: 'black' } : stroke);
  return (
    <Path
      d={shape.path}
      fill={shape.fill ?? 'none'}
      stroke={shape.stroke}
      strokeWidth={shape.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Each run of erase strokes becomes one luminance mask over everything before it in the pass. */
function PaintPass({ strokes, opacity }) {
  const maskIdPrefix = useId().replace(/\W/g, '');
  let content = [];
  let erasers = [];
  strokes.forEach((stroke, index) => {
    const path = <StrokePath key={stroke.id} stroke={stroke} />;
    (stroke.kind === 'erase' ? erasers : content).push(path);
    if (erasers.length === 0 || strokes[index + 1]?.kind === 'erase') return;

    const maskId = `${maskIdPrefix}-${index}`;
    content = [
      <Mask key={maskId} id={maskId} maskUnits="userSpaceOnUse" {...CANVAS_BOUNDS}>
        <Rect fill="white" {...CANVAS_BOUNDS} />
        {erasers}
      </Mask>,
      <G key="masked" mask={`url(#${maskId})`}>
        {content}
      </G>,
    ];
    erasers = [];
  });
  return <G opacity={opacity}>{content}</G>;
}

/** Shows `drawing` on paper as an SVG square, which needs no Skia. Without `label` it is decorative. */
export const DrawingPreview = memo(function DrawingPreview({
  drawing,
  size = '100%',
  label,
  style,
}) {
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.paper, { width: size }, style]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        {getPaintPasses(drawing).map(({ layerId, kind, strokes, opacity }) => (
          <PaintPass key={`${layerId}-${kind}`} strokes={strokes} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.paper },
});
