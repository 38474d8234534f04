import { confirmEmailSchema } from '@sureline/core/accounts';
import { confirmEmail, requestConfirmationCode } from '../../api/accountService';
import { AccountFormScreen, CodeField, ResendCodeButton } from '../../components/account';
import { FormError, useSchemaForm } from '../../components/forms';
import { AppButton, showToast, TipCard } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { updateStoredUser, useCurrentUser } from '../../stores/sessionStore';
import { getNextRouteName } from './useAuthentication';

export function ConfirmEmailScreen({ navigation, route }) {
  const user = useCurrentUser();
  const goBack = useGoBack();
  const nextName = getNextRouteName(route);
  const leaveScreen = () => (nextName ? navigation.replace(nextName) : goBack());
  const form = useSchemaForm({
    schema: confirmEmailSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await confirmEmail(code);
      await updateStoredUser(user.id, { emailConfirmed: true });
      showToast('Address confirmed');
      leaveScreen();
    },
  });

  return (
    <AccountFormScreen title="Confirm your address" back="close" onBack={leaveScreen}>
      <TipCard
        icon="mail"
        tone="blue"
        title="Check your e-mail"
        message={`Enter the code that we sent to ${user.email ?? 'you'}.`}
      />
      <CodeField form={form} />
      <FormError message={form.submitError} />
      <AppButton title="Confirm" loading={form.isSubmitting} onPress={form.submit} />
      <AppButton title="Do this later" variant="outline" onPress={leaveScreen} />
      <ResendCodeButton requestNewCode={requestConfirmationCode} />
    </AccountFormScreen>
  );
}
