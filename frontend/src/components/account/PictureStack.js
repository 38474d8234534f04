import { clamp, interpolate } from '@sureline/core/geometry';
import { StyleSheet, View } from 'react-native';
import showcase from '../../../assets/showcase.json';
import { colors, spacing } from '../../styles';
import { Picture, Surface } from '../ui';

/** Lengths as fractions of the stack's width: a row when space is short, a pyramid when it is tall. */
const ROW_RATIOS = { height: 0.48, front: 0.48, side: 0.35, sideTop: 0.07 };
const PYRAMID_RATIOS = { height: 1.1, front: 0.7, side: 0.49, sideTop: 0.01 };

function PictureCard({ name, size, style }) {
  return (
    <Surface variant="flush" style={[styles.card, { width: size, padding: size * 0.05 }, style]}>
      <Picture shapes={showcase[name]} />
    </Surface>
  );
}

/**
 * Three overlapping lesson pictures, which ship with the app and need no canvas or connection.
 * `names` are keys of showcase.json: left, front, right. `badge` overlaps the front picture.
 */
export function PictureStack({
  names: [leftName, frontName, rightName],
  maxWidth,
  maxHeight,
  badge,
}) {
  const width = Math.min(maxWidth, maxHeight / ROW_RATIOS.height);
  const heightRange = PYRAMID_RATIOS.height - ROW_RATIOS.height;
  const pyramidWeight = clamp((maxHeight / width - ROW_RATIOS.height) / heightRange, 0, 1);
  const getLength = (name) =>
    width * interpolate(ROW_RATIOS[name], PYRAMID_RATIOS[name], pyramidWeight);
  const sidePosition = { top: getLength('sideTop') };
  return (
    <View aria-hidden style={[styles.stack, { width, height: getLength('height') }]}>
      <PictureCard name={leftName} size={getLength('side')} style={[styles.left, sidePosition]} />
      <PictureCard name={rightName} size={getLength('side')} style={[styles.right, sidePosition]} />
      <PictureCard name={frontName} size={getLength('front')} />
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
  card: { backgroundColor: colors.paper },
  left: { position: 'absolute', left: 0, transform: [{ rotate: '-7deg' }] },
  right: { position: 'absolute', right: 0, transform: [{ rotate: '7deg' }] },
  badge: { position: 'absolute', bottom: -spacing.md },
});
