import { useNavigation } from '@react-navigation/native';
import { createClassSchema } from '@sureline/core/classroom';
import { formatJoinCode } from '@sureline/core/rooms';
import { useState } from 'react';
import { deleteClass, patchClass, replaceClassCode } from '../../../api/classroomService';
import { FormError, FormField, useSchemaForm } from '../../../components/forms';
import { SwitchRow } from '../../../components/lists';
import {
  AppButton,
  confirmAction,
  Dialog,
  formatCount,
  ListGroup,
  ListRow,
  showErrorToast,
  showToast,
} from '../../../components/ui';
import { getClassQueryKey, useClassMutation } from '../../../hooks/useClasses';
import { useCardPrinting } from '../../../hooks/usePrinting';
import { eraseChildData } from '../../../sync/familySync';
import { updateCachedData } from '../../../sync/queryCache';

const renameSchema = createClassSchema.pick({ name: true });

const NEW_CODE_QUESTION = {
  title: 'Change the class code?',
  message:
    'The old code and the QR codes on printed cards will stop working. Picture passwords stay the same.',
  confirmTitle: 'Change code',
};

export function SignInSettings({ schoolClass, onShowCode }) {
  const { id, code, isSignInOpen, pupils } = schoolClass;
  const update = useClassMutation(id, patchClass, "We couldn't change sign-in");
  const codeChange = useClassMutation(id, replaceClassCode, "We couldn't change the code");
  const printing = useCardPrinting(schoolClass);

  async function changeCode() {
    if (await confirmAction(NEW_CODE_QUESTION)) codeChange.mutate();
  }

  return (
    <ListGroup>
      <ListRow
        icon="print"
        tone="orange"
        title="Print sign-in cards"
        subtitle="A name and three pictures each"
        onPress={() => printing.mutate(pupils)}
      />
      <ListRow
        icon="qr-code"
        tone="purple"
        title="Show the class code"
        subtitle={formatJoinCode(code)}
        onPress={onShowCode}
      />
      <SwitchRow
        icon={isSignInOpen ? 'lock-open' : 'lock-closed'}
        tone={isSignInOpen ? 'green' : 'gray'}
        title="Allow sign-in"
        subtitle={isSignInOpen ? 'The code opens the name list' : 'Nobody new can sign in'}
        value={isSignInOpen}
        onChange={(value) => update.mutate({ isSignInOpen: value })}
      />
      <ListRow icon="refresh" title="Change the code" onPress={changeCode} />
    </ListGroup>
  );
}

function RenameDialog({ schoolClass: { id, name }, onClose }) {
  const { mutateAsync } = useClassMutation(id, patchClass);
  const form = useSchemaForm({
    schema: renameSchema,
    defaultValues: { name },
    onSubmit: (values) => mutateAsync(values).then(onClose),
  });
  return (
    <Dialog title="Rename class" onClose={onClose}>
      <FormField form={form} name="name" label="Class name" onSubmitEditing={form.submit} />
      <FormError message={form.submitError} />
      <AppButton title="Save" loading={form.isSubmitting} onPress={form.submit} />
    </Dialog>
  );
}

export function ClassSettings({ schoolClass }) {
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, teacherId, name, pupils } = schoolClass;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: `This deletes ${formatCount(pupils.length, 'pupil')} with all their pictures and progress. It cannot be undone.`,
      confirmTitle: 'Delete class and pupils',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteClass(id);
      navigation.popTo('Classes');
      showToast(`${name} is deleted`);
      await updateCachedData(teacherId, getClassQueryKey(id), () => null);
      for (const pupil of pupils) await eraseChildData(teacherId, pupil.id);
    } catch (error) {
      showErrorToast("We couldn't delete the class", error);
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow icon="pencil" title="Rename class" onPress={() => setIsRenaming(true)} />
        <ListRow icon="trash" tone="red" title="Delete class" onPress={confirmDeletion} />
      </ListGroup>
      {isRenaming && (
        <RenameDialog schoolClass={schoolClass} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
