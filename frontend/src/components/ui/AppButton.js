import { useContext } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, disabledStyle, pressedStyle, radii, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { ControlSizeContext } from './ControlSizeContext';
import { Icon } from './Icon';

const LABEL_COLORS = {
  primary: colors.textOnColor,
  danger: colors.textOnColor,
  outline: colors.primary,
  light: colors.primary,
  text: colors.primary,
};

export function AppButton({
  title,
  icon,
  variant = 'primary',
  size: sizeProp,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const defaultSize = useContext(ControlSizeContext);
  const size = sizeProp ?? defaultSize;
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={loading}
      disabled={disabled || loading}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        styles[size],
        pressed && pressedStyle,
        disabled && disabledStyle,
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && icon && <Icon name={icon} size={size === 'large' ? 24 : 20} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'strong'}
        color={color}
        centered
        style={styles.label}
      >
        {title}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.red },
  outline: { borderWidth: 1, borderColor: colors.primary },
  light: { backgroundColor: colors.surface },
  small: { minHeight: sizes.target, paddingHorizontal: spacing.md },
  medium: { minHeight: 48, paddingHorizontal: spacing.lg },
  large: { minHeight: sizes.childTarget, paddingHorizontal: spacing.xl },
});
