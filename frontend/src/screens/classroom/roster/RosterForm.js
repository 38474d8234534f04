import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { addPupilsSchema, createClassSchema } from '@sureline/core/classroom';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ConsentCheckbox } from '../../../components/family';
import { FormError, FormField, TextField, useSchemaForm } from '../../../components/forms';
import { AppButton, confirmAction } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../styles';
import { RosterPreview } from './RosterPreview';
import { useRosterDraft } from './useRosterDraft';

const INPUT_COLUMN_WIDTH = 360;

const DISCARD_QUESTION = {
  title: 'Leave without saving?',
  message: 'The names you have entered will be lost.',
  confirmTitle: 'Leave',
  cancelTitle: 'Keep editing',
};

/** zod reports an error on the list itself, or one on each invalid name. */
function getNamesMessage(error) {
  if (!Array.isArray(error)) return error?.message ?? error?.root?.message;
  const index = error.findIndex(Boolean);
  return `Pupil ${index + 1}: ${error[index].message}`;
}

/**
 * Collects pupils' names, and a class name if `isNewClass`. `onSaved` receives what
 * `saveRoster(values)` resolves to.
 */
export function RosterForm({ isNewClass = false, takenNames, saveRoster, onSaved }) {
  const navigation = useNavigation();
  const { isTablet, contentWidth } = useLayout();
  const draft = useRosterDraft(takenNames);
  const isSaved = useRef(false);
  const form = useSchemaForm({
    schema: isNewClass ? createClassSchema : addPupilsSchema,
    defaultValues: { name: '', pupilNames: [], hasConsent: false },
    async onSubmit(values) {
      const result = await saveRoster(values);
      isSaved.current = true;
      onSaved(result);
    },
  });
  const consent = useController({ control: form.control, name: 'hasConsent' });
  const { errors } = form.formState;

  usePreventRemove(form.isDirty || draft.text !== '', async ({ data }) => {
    if (isSaved.current || (await confirmAction(DISCARD_QUESTION)))
      navigation.dispatch(data.action);
  });

  const { setValue, clearErrors } = form;
  useEffect(() => {
    const pupilNames = draft.pupils.map(({ displayName }) => displayName);
    setValue('pupilNames', pupilNames);
    clearErrors('pupilNames');
  }, [draft.pupils, setValue, clearErrors]);

  const previewWidth = isTablet ? contentWidth - INPUT_COLUMN_WIDTH - spacing.xl : contentWidth;
  const preview = (
    <RosterPreview draft={draft} columnCount={Math.max(2, Math.floor(previewWidth / 180))} />
  );
  return (
    <View style={isTablet && styles.columns}>
      <View style={[styles.fields, isTablet && styles.inputColumn]}>
        {isNewClass && (
          <FormField form={form} name="name" label="Class name" placeholder="Class 3B" />
        )}
        <TextField
          label="Pupils"
          hint="Only first names and initials leave this device."
          placeholder={'Paste from a spreadsheet, or type\none name on each line'}
          multiline
          autoCorrect={false}
          autoCapitalize="words"
          value={draft.text}
          error={draft.error}
          onChangeText={draft.changeText}
          style={{ height: isTablet ? 260 : 150 }}
        />
        <AppButton
          title="Import a CSV file"
          icon="document-text-outline"
          variant="outline"
          onPress={draft.importFile}
        />
        {!isTablet && draft.text !== '' && preview}
        <ConsentCheckbox
          role="teacher"
          checked={consent.field.value}
          onChange={consent.field.onChange}
          error={consent.fieldState.error?.message}
        />
        <FormError message={getNamesMessage(errors.pupilNames) ?? form.submitError} />
        <AppButton
          title={isNewClass ? 'Create class' : 'Add to the class'}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
      {isTablet && <View style={styles.previewColumn}>{preview}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  fields: { gap: spacing.lg },
  inputColumn: { width: INPUT_COLUMN_WIDTH },
  previewColumn: { flex: 1 },
});
