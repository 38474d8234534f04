import { AVATAR_IDS, createChildSchema, pinSchema } from '@sureline/core/family';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { postChild } from '../../api/familyService';
import { ChildFields, ConsentCheckbox, PinField } from '../../components/family';
import { FormError, useSchemaForm } from '../../components/forms';
import { AppButton, confirmAction, Screen } from '../../components/ui';
import { useFamily } from '../../hooks/useFamily';
import { useGoBack } from '../../hooks/useGoBack';
import { createId } from '../../platform/createId';
import { useCurrentUser } from '../../stores/sessionStore';
import { savePin, useFamilyRecord } from '../../sync/familyRecords';

const firstChildSchema = createChildSchema.extend({ pin: pinSchema });
const furtherChildSchema = createChildSchema.strip();

export function AddChildScreen() {
  const adultId = useCurrentUser().id;
  const [childId] = useState(createId);
  const goBack = useGoBack();
  const familyQuery = useFamily();
  const needsPin = !useFamilyRecord(adultId).pinVerifier;
  const usedAvatarIds = familyQuery.data?.overviews.map(({ child }) => child.avatar) ?? [];

  const form = useSchemaForm({
    schema: needsPin ? firstChildSchema : furtherChildSchema,
    defaultValues: {
      displayName: '',
      avatar: AVATAR_IDS.find((avatarId) => !usedAvatarIds.includes(avatarId)),
      leftHanded: false,
      pin: '',
      hasConsent: false,
    },
    async onSubmit({ pin, ...fields }) {
      if (needsPin) await savePin(adultId, { pin });
      await postChild({ ...fields, id: childId });
      await familyQuery.refetch();
      goBack();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'hasConsent' });

  async function confirmLeaving() {
    const canLeave =
      !form.isDirty ||
      (await confirmAction({
        title: 'Leave without adding?',
        message: "What you entered won't be saved.",
        confirmTitle: 'Leave',
        cancelTitle: 'Stay',
      }));
    if (canLeave) goBack();
  }

  return (
    <Screen title="Add a child" back="close" variant="form" onBack={confirmLeaving}>
      <ChildFields form={form} />
      {needsPin && (
        <PinField
          form={form}
          label="Choose a grown-up PIN"
          hint="Four digits. You'll need it to leave your child's profile."
        />
      )}
      <ConsentCheckbox
        role="parent"
        checked={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormError message={form.submitError} />
      <AppButton title="Add child" loading={form.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}
