import { CONSENT_STATEMENTS } from '@sureline/core/family';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedStyle, sizes, spacing } from '../../styles';
import { FormError } from '../forms';
import { AppText, Icon } from '../ui';

/** The consent statement of `role` ('parent' or 'teacher') as a checkbox. */
export function ConsentCheckbox({ role, checked, onChange, error }) {
  return (
    <View style={styles.field}>
      <Pressable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={({ pressed }) => [styles.row, pressed && pressedStyle]}
      >
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={28}
          color={checked ? colors.primary : colors.inputBorder}
        />
        <AppText variant="small" style={styles.statement}>
          {CONSENT_STATEMENTS[role]}
        </AppText>
      </Pressable>
      <FormError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { minHeight: sizes.target, flexDirection: 'row', gap: spacing.md },
  statement: { flex: 1 },
});
