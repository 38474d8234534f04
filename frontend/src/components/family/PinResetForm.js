import { resetPinSchema } from '@sureline/core/family';
import { savePin } from '../../sync/familyRecords';
import { FormError, FormField, useSchemaForm } from '../forms';
import { AppButton } from '../ui';
import { PinField } from './ChildFields';

/** Replaces the PIN of `adultId`, given the account's password. */
export function PinResetForm({ adultId, onSaved }) {
  const form = useSchemaForm({
    schema: resetPinSchema,
    defaultValues: { password: '', pin: '' },
    async onSubmit(fields) {
      await savePin(adultId, fields);
      await onSaved();
    },
  });
  return (
    <>
      <FormField
        form={form}
        name="password"
        label="Your account password"
        hint="Forgotten it? Reset it from the sign-in screen on another device."
        secureTextEntry
        autoCapitalize="none"
        // A saved password must not be filled in for the child who holds the device.
        autoComplete="one-time-code"
      />
      <PinField form={form} label="New PIN" hint="Four digits." onSubmitEditing={form.submit} />
      <FormError message={form.submitError} />
      <AppButton title="Save PIN" loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
