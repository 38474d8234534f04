import { updateChildSchema } from '@sureline/core/family';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { deleteChild, fetchChildArchive, patchChild } from '../../api/familyService';
import { ChildFields } from '../../components/family';
import { FormError, useSchemaForm } from '../../components/forms';
import {
  AppButton,
  AppText,
  confirmAction,
  Dialog,
  ListGroup,
  ListRow,
  Section,
  showErrorToast,
  showToast,
} from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { shareFile } from '../../platform/shareFile';
import { eraseChildData } from '../../sync/familySync';

function EditChildDialog({ child, onClose }) {
  const queryClient = useQueryClient();
  const { displayName, avatar, leftHanded } = child;
  const form = useSchemaForm({
    schema: updateChildSchema,
    defaultValues: { displayName, avatar, leftHanded },
    async onSubmit(fields) {
      await patchChild(child.id, fields);
      queryClient.invalidateQueries();
      onClose();
    },
  });
  return (
    <Dialog title="Edit profile" onClose={onClose}>
      <ChildFields form={form} />
      <FormError message={form.submitError} />
      <AppButton title="Save" loading={form.isSubmitting} onPress={form.submit} />
    </Dialog>
  );
}

function ExportRow({ child }) {
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const content = new Uint8Array(await fetchChildArchive(child.id));
      await shareFile({ fileName: 'sureline-export.zip', mimeType: 'application/zip', content });
    },
    onError: (error) => showErrorToast("We couldn't export that", error),
  });
  return (
    <ListRow
      icon="download"
      tone="green"
      title="Export everything"
      subtitle="All pictures and records, in one ZIP file"
      right={isPending && <ActivityIndicator aria-label="Exporting" />}
      onPress={isPending ? undefined : () => mutate()}
    />
  );
}

function DeleteRow({ child }) {
  const queryClient = useQueryClient();
  const goBack = useGoBack();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await deleteChild(child.id).catch((error) => {
        // A 404 also answers a repeated deletion whose first response was lost.
        if (error.code !== 'not_found') throw error;
      });
      await eraseChildData(child.ownerId, child.id);
    },
    onSuccess() {
      goBack();
      showToast('Profile deleted');
      queryClient.invalidateQueries();
    },
    onError: (error) => showErrorToast("We couldn't delete the profile", error),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete ${child.displayName}'s profile?`,
      message:
        'Their pictures, stars, stickers and practice will be deleted for good. Export them first if you want to keep a copy.',
      confirmTitle: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <ListRow
      icon="trash"
      tone="red"
      title="Delete profile"
      right={isPending && <ActivityIndicator aria-label="Deleting" />}
      onPress={isPending ? undefined : confirmDeletion}
    />
  );
}

/** Edits, exports and deletes a family child or a pupil. */
export function ChildSettings({ child, consent }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title="Profile and data">
      <ListGroup>
        <ListRow
          icon="create"
          title="Edit profile"
          subtitle="Name, animal and drawing hand"
          onPress={() => setIsEditing(true)}
        />
        <ExportRow child={child} />
        <DeleteRow child={child} />
      </ListGroup>
      {consent && (
        <AppText variant="small" muted>
          {`You agreed on ${format(consent.givenAt, 'd MMMM yyyy')}: “${consent.statement}”`}
        </AppText>
      )}
      {isEditing && <EditChildDialog child={child} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
