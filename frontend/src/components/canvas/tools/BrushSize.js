import { MAX_BRUSH_WIDTH, MIN_BRUSH_WIDTH } from '@sureline/core/drawing';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../../styles';
import { AppText } from '../../ui';
import { StepSlider } from './StepSlider';

const RING_DIAMETER = 28;
const MIN_DOT_DIAMETER = 3;

export function BrushSizeIcon({ width }) {
  const diameter = MIN_DOT_DIAMETER + width / 2;
  return (
    <View style={styles.ring}>
      <View style={[styles.dot, { width: diameter, height: diameter }]} />
    </View>
  );
}

export function BrushSizeSlider({ width, size, disabled, onChange }) {
  return (
    <StepSlider
      label="Brush size"
      decreaseLabel="Smaller brush"
      increaseLabel="Larger brush"
      value={width}
      min={MIN_BRUSH_WIDTH}
      max={MAX_BRUSH_WIDTH}
      size={size}
      disabled={disabled}
      onChange={onChange}
      style={styles.slider}
    />
  );
}

export function BrushSizePanel({ width, size, onChange }) {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <BrushSizeIcon width={width} />
      </View>
      <BrushSizeSlider width={width} size={size} onChange={onChange} />
      <View style={styles.cell}>
        <AppText variant="label" muted aria-live="polite">
          {width}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { width: sizes.target, alignItems: 'center' },
  slider: { flex: 1 },
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  dot: { borderRadius: radii.pill, backgroundColor: colors.text },
});
