import Slider from '@react-native-community/slider';
import { clamp } from '@sureline/core/geometry';
import { StyleSheet, View } from 'react-native';
import { colors, disabledStyle, sizes } from '../../../styles';
import { IconButton } from '../../ui';

/** A slider between two step buttons, which also make it usable with a keyboard on the web. */
export function StepSlider({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  min,
  max,
  buttonStep = 1,
  color = colors.blue,
  size,
  disabled = false,
  onChange,
  style,
}) {
  const stepValue = (direction) => onChange(clamp(value + direction * buttonStep, min, max));
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon="remove"
        label={decreaseLabel}
        size={size}
        disabled={disabled || value <= min}
        onPress={() => stepValue(-1)}
      />
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        disabled={disabled}
        tapToSeek
        minimumTrackTintColor={color}
        maximumTrackTintColor={colors.border}
        thumbTintColor={color}
        onValueChange={onChange}
        style={[styles.slider, disabled && disabledStyle]}
      />
      <IconButton
        icon="add"
        label={increaseLabel}
        size={size}
        disabled={disabled || value >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: sizes.target },
});
