import { buildInkShape } from '@sureline/core/drawing';
import { flattenPath, getPointAtLength, getPolylineLength } from '@sureline/core/geometry';
import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';
import { colors, tones } from '../../styles';
import { canvasColors } from '../../styles/canvasColors';

extend([mixPlugin]);

const HALO_MARGIN = 44;
const SOLID_HALO_OPACITY = 0.88;
const LIGHT_INK_BRIGHTNESS = 0.75;
const CASING_WIDTH = 7;
const ARROW_DISTANCE = 70;
const ARROW_ARM_LENGTH = 22;
const ARROW_ARM_RADIANS = 0.65;

const HALO_STYLES = {
  green: {
    glow: colors.green,
    opacity: 0.26,
    fill: tones.green.foreground,
    color: colors.textOnColor,
  },
  amber: { glow: colors.amber, opacity: 0.42, fill: colors.amber, color: colors.text },
  blue: { glow: colors.blue, opacity: 0.22, fill: colors.primary, color: colors.textOnColor },
};

/** Returns the glow under `stroke`, or around a lasso's outline. `halo` is 'green', 'amber' or 'blue'. */
export function createHaloMark(stroke, halo) {
  const { glow, opacity } = HALO_STYLES[halo];
  const width = stroke.kind === 'fill' ? HALO_MARGIN / 2 : stroke.width + HALO_MARGIN;
  const centerline = { points: stroke.points, color: glow, width, hasPressure: false };
  return { ...buildInkShape(centerline, 0, stroke.points.length), opacity };
}

/** Returns a near-opaque halo, for ink on fills whose colour would change a translucent one. */
export function createSolidHaloMark(stroke, halo) {
  const { glow, opacity } = HALO_STYLES[halo];
  const isLightInk = colord(stroke.color).brightness() > LIGHT_INK_BRIGHTNESS;
  const color = isLightInk
    ? glow
    : colord(colors.paper)
        .mix(glow, opacity / SOLID_HALO_OPACITY)
        .toHex();
  return { ...createHaloMark(stroke, halo), stroke: color, opacity: SOLID_HALO_OPACITY };
}

/** Returns `mark` on a paper-coloured border, which keeps it visible on any fill. */
export function addCasing(mark) {
  return [{ ...mark, stroke: colors.paper, width: (mark.width ?? 0) + CASING_WIDTH }, mark];
}

/** Returns a pill in the colour of `halo` that shows `score`, centred on `position`. */
export function createScoreMark(position, score, halo) {
  const { fill, color } = HALO_STYLES[halo];
  return { x: position.x, y: position.y, text: String(score), fill, color };
}

/** Returns the ring around the spot that a coaching sentence refers to. */
export function createSpotMark({ x, y }, halo) {
  return { x, y, radius: 52, stroke: tones[halo].foreground, width: 6, isOverInk: true };
}

/** Returns a dot at the start of the SVG `path`, and an arrowhead if the path is long enough. */
export function createStartMarks(path) {
  const [points] = flattenPath(path);
  const dot = {
    ...points[0],
    radius: 17,
    fill: colors.blue,
    stroke: colors.surface,
    width: 5,
    isOverInk: true,
  };
  if (getPolylineLength(points) < ARROW_DISTANCE) return [dot];

  const tip = getPointAtLength(points, ARROW_DISTANCE);
  const tail = getPointAtLength(points, ARROW_DISTANCE - ARROW_ARM_LENGTH);
  const heading = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const [left, right] = [heading - ARROW_ARM_RADIANS, heading + ARROW_ARM_RADIANS].map(
    (angle) =>
      `${tip.x + Math.cos(angle) * ARROW_ARM_LENGTH} ${tip.y + Math.sin(angle) * ARROW_ARM_LENGTH}`,
  );
  return [
    dot,
    ...addCasing({
      path: `M${left}L${tip.x} ${tip.y}L${right}`,
      stroke: colors.blue,
      width: 7,
      isOverInk: true,
    }),
  ];
}

/** Returns the dashed line to trace along the SVG `path`, or a ring if the path is a dot. */
export function createGuideMark(path, opacity = 1) {
  const [points] = flattenPath(path);
  const style = { stroke: canvasColors.guide, width: 6, opacity };
  if (getPolylineLength(points) === 0) return { ...points[0], radius: 16, ...style, width: 5 };
  return { path, dash: [10, 16], ...style };
}
