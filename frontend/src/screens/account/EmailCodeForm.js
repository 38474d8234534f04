import { codeSignInSchema, requestCodeSchema, resetPasswordSchema } from '@sureline/core/accounts';
import { useState } from 'react';
import { requestCode, resetPassword, signIn } from '../../api/accountService';
import { CodeField, EmailField, PasswordField, ResendCodeButton } from '../../components/account';
import { FormError, useSchemaForm } from '../../components/forms';
import { AppButton, AppText, TipCard } from '../../components/ui';

function AddressStep({ purpose, initialEmail, onSent }) {
  const form = useSchemaForm({
    schema: requestCodeSchema,
    defaultValues: { email: initialEmail, purpose },
    async onSubmit({ email }) {
      await requestCode(email, purpose);
      onSent(email);
    },
  });
  return (
    <>
      <AppText>We'll e-mail you a code to check that it's you.</AppText>
      <EmailField form={form} />
      <FormError message={form.submitError} />
      <AppButton title="Send code" loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

function CodeStep({ purpose, email, submitCredentials }) {
  const isReset = purpose === 'reset';
  const form = useSchemaForm({
    schema: isReset ? resetPasswordSchema : codeSignInSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: (credentials) => submitCredentials(isReset ? resetPassword : signIn, credentials),
  });
  return (
    <>
      <TipCard
        icon="mail"
        tone="blue"
        title="Check your e-mail"
        message={`If ${email} has an account, a code is on its way.`}
      />
      <CodeField form={form} nextFieldName={isReset ? 'password' : undefined} />
      {isReset && <PasswordField form={form} isNew label="New password" />}
      <FormError message={form.submitError} />
      <AppButton
        title={isReset ? 'Save password and sign in' : 'Sign in'}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendCodeButton requestNewCode={() => requestCode(email, purpose)} />
    </>
  );
}

/** Asks for an address, then for the code mailed to it. `purpose` is 'signin' or 'reset'. */
export function EmailCodeForm({ purpose, initialEmail, submitCredentials }) {
  const [email, setEmail] = useState(null);
  if (!email)
    return <AddressStep purpose={purpose} initialEmail={initialEmail} onSent={setEmail} />;
  return <CodeStep purpose={purpose} email={email} submitCredentials={submitCredentials} />;
}
