import { classCodeSchema } from '@sureline/core/classroom';
import { StyleSheet, View } from 'react-native';
import { useSpokenText } from '../../../components/child';
import { FormError, FormField, useSchemaForm } from '../../../components/forms';
import { AppButton, AppText } from '../../../components/ui';
import { sizes, spacing, textStyles } from '../../../styles';
import { loadSignInRoster } from '../../../sync/deviceClasses';
import { AvatarRow } from '../AvatarRow';

const PROMPT = 'Type the code on your card.';

export function ClassCodeForm({ onFound }) {
  useSpokenText(PROMPT);
  const form = useSchemaForm({
    schema: classCodeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => loadSignInRoster(code).then(() => onFound(code)),
  });

  return (
    <View style={styles.form}>
      <AvatarRow size={80} style={styles.avatars} />
      <AppText variant="title" centered>
        {PROMPT}
      </AppText>
      <FormField
        form={form}
        name="code"
        label="Class code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        style={styles.input}
      />
      <FormError message={form.submitError} />
      <AppButton
        title="Find my class"
        icon="arrow-forward"
        size="large"
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
  },
  avatars: { alignSelf: 'center' },
  input: {
    ...textStyles.display,
    minHeight: 72,
    letterSpacing: 6,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
