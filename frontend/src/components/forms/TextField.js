import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, spacing, tones } from '../../styles';
import { AppText } from '../ui';
import { FormError } from './FormError';

/** A labelled input. `variant` 'search' shows the label as the placeholder only. */
export function TextField({ label, hint, error, variant = 'labelled', style, ...inputProps }) {
  const isSearch = variant === 'search';
  return (
    <View style={styles.field}>
      {!isSearch && <AppText variant="label">{label}</AppText>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholder={isSearch ? label : undefined}
        inputMode={isSearch ? 'search' : undefined}
        placeholderTextColor={colors.textMuted}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {hint && !error ? (
        <AppText variant="caption" muted>
          {hint}
        </AppText>
      ) : null}
      <FormError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 160, paddingVertical: spacing.md, textAlignVertical: 'top' },
  invalid: { borderColor: tones.red.foreground },
});
