import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form validated by a zod `schema`. When `onSubmit` rejects, the server's
 * field errors appear beside their fields and any other message becomes `submitError`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error.fields ?? {}).filter(
        ([name]) => name in defaultValues,
      );
      for (const [name, message] of fieldErrors) form.setError(name, { message });
      if (fieldErrors.length === 0) form.setError('root', { message: error.message });
    }
  });

  const { isSubmitting, isDirty, errors } = form.formState;
  return { ...form, submit, isSubmitting, isDirty, submitError: errors.root?.message };
}
