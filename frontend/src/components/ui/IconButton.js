import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, disabledStyle, pressedStyle, radii, sizes, tones } from '../../styles';
import { ControlSizeContext } from './ControlSizeContext';
import { Icon } from './Icon';

const DIAMETERS = { medium: sizes.target, large: sizes.childTarget, huge: 88 };
const ICON_COLORS = {
  plain: colors.text,
  light: colors.primary,
  primary: colors.textOnColor,
  success: colors.textOnColor,
};

/** `label` is the spoken name. `selected` makes the button a toggle. `children` replace `icon`. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size,
  color = ICON_COLORS[variant],
  selected,
  disabled = false,
  style,
  children,
  ...pressableProps
}) {
  const defaultSize = useContext(ControlSizeContext);
  const diameter = DIAMETERS[size ?? defaultSize];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        { width: diameter, height: diameter },
        styles[variant],
        selected && styles.selected,
        pressed && pressedStyle,
        disabled && disabledStyle,
        style,
      ]}
      {...pressableProps}
    >
      {children ?? (
        <Icon
          name={icon}
          size={Math.round(diameter * 0.54)}
          color={selected ? colors.primary : color}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: { borderRadius: radii.control },
  light: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  success: { backgroundColor: colors.green },
  selected: { backgroundColor: tones.blue.background },
});
