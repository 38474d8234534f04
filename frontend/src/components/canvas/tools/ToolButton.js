import { Pressable, StyleSheet } from 'react-native';
import { pressedStyle, radii, sizes, tones } from '../../../styles';

export const BUTTON_DIAMETERS = { medium: sizes.target, large: sizes.childTarget };

/** A square button like IconButton, for content that is not an Ionicon. */
export function ToolButton({ label, size = 'medium', selected, onPress, children }) {
  const diameter = BUTTON_DIAMETERS[size];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { width: diameter, height: diameter },
        selected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  selected: { backgroundColor: tones.blue.background },
});
