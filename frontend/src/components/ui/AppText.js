import { Text } from 'react-native';
import { colors, textStyles } from '../../styles';

export function AppText({ variant = 'body', color, muted, centered, style, ...textProps }) {
  const textColor = color ?? (muted ? colors.textMuted : colors.text);
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[
        textStyles[variant],
        { color: textColor },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
