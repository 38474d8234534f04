import { PIN_LENGTH } from '@sureline/core/family';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, disabledStyle, pressedStyle, radii, sizes, spacing } from '../../styles';
import { AppText, Grid, Icon } from '../ui';

const DIGITS = [...'123456789'];

function PadKey({ label, disabled, onPress, children }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.key, pressed && pressedStyle, disabled && disabledStyle]}
    >
      {children}
    </Pressable>
  );
}

/** An on-screen keypad that shows `value` as `length` dots. */
export function PinPad({ value, length = PIN_LENGTH, disabled, onChange }) {
  const renderDigit = (digit) => (
    <PadKey key={digit} label={digit} disabled={disabled} onPress={() => onChange(value + digit)}>
      <AppText variant="title">{digit}</AppText>
    </PadKey>
  );
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${value.length} of ${length} digits`}
        style={styles.dots}
      >
        {Array.from({ length }, (_value, index) => (
          <View key={index} style={[styles.dot, index < value.length && styles.filledDot]} />
        ))}
      </View>
      <Grid columnCount={3}>
        {DIGITS.map(renderDigit)}
        <View />
        {renderDigit('0')}
        <PadKey
          label="Delete digit"
          disabled={disabled}
          onPress={() => onChange(value.slice(0, -1))}
        >
          <Icon name="backspace-outline" size={28} />
        </PadKey>
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  key: {
    minHeight: sizes.childTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
});
