import { registerSchema, skillLevelSchema } from '@sureline/core/accounts';
import { registerAccount } from '../../api/accountService';
import { AccountFormScreen, EmailField, NameField, PasswordField } from '../../components/account';
import { FormError, useSchemaForm } from '../../components/forms';
import { AppButton, TipCard } from '../../components/ui';
import { useIsMailEnabled } from '../../hooks/useIsMailEnabled';
import { useCurrentUser } from '../../stores/sessionStore';
import { MailDisabledNotice } from './MailDisabledNotice';
import { getNextRouteName, useAuthentication } from './useAuthentication';

function RegisterForm({ navigation, route }) {
  const isGuest = useCurrentUser()?.kind === 'guest';
  const next = getNextRouteName(route);
  const skillLevel = skillLevelSchema.safeParse(route.params?.skillLevel).data;
  const submitCredentials = useAuthentication('ConfirmEmail', next && { next });
  const form = useSchemaForm({
    schema: registerSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: (fields) => submitCredentials(registerAccount, { ...fields, skillLevel }),
  });

  return (
    <>
      <TipCard
        icon="cloud-done"
        tone="green"
        title={isGuest ? 'Your work comes with you' : 'One free account, every device'}
        message="Your pictures, stars and streak are kept safe wherever you sign in."
      />
      <NameField form={form} nextFieldName="email" />
      <EmailField form={form} nextFieldName="password" />
      <PasswordField form={form} isNew />
      <FormError message={form.submitError} />
      <AppButton title="Create account" loading={form.isSubmitting} onPress={form.submit} />
      <AppButton
        title="Sign in instead"
        variant="text"
        onPress={() => navigation.replace('SignIn', route.params)}
      />
    </>
  );
}

export function RegisterScreen(props) {
  const isMailEnabled = useIsMailEnabled();
  return (
    <AccountFormScreen title="Create an account" back="arrow">
      {isMailEnabled ? <RegisterForm {...props} /> : <MailDisabledNotice />}
    </AccountFormScreen>
  );
}
