import { passwordSignInSchema } from '@sureline/core/accounts';
import { useState } from 'react';
import { View } from 'react-native';
import { signIn } from '../../api/accountService';
import { AccountFormScreen, EmailField, PasswordField } from '../../components/account';
import { FormError, useSchemaForm } from '../../components/forms';
import { AppButton, TipCard } from '../../components/ui';
import { useIsMailEnabled } from '../../hooks/useIsMailEnabled';
import { useCurrentUser } from '../../stores/sessionStore';
import { EmailCodeForm } from './EmailCodeForm';
import { getNextRouteName, useAuthentication } from './useAuthentication';

const TITLES_BY_PURPOSE = { signin: 'Sign in with a code', reset: 'Reset your password' };

export function SignInScreen({ navigation, route }) {
  const isGuest = useCurrentUser()?.kind === 'guest';
  const isMailEnabled = useIsMailEnabled();
  // State instead of a route, which would put the e-mail address in the browser's history.
  const [codePurpose, setCodePurpose] = useState(null);
  const submitCredentials = useAuthentication(getNextRouteName(route));
  const form = useSchemaForm({
    schema: passwordSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => submitCredentials(signIn, credentials),
  });

  if (codePurpose) {
    return (
      <AccountFormScreen
        title={TITLES_BY_PURPOSE[codePurpose]}
        back="arrow"
        onBack={() => setCodePurpose(null)}
      >
        <EmailCodeForm
          purpose={codePurpose}
          initialEmail={form.getValues('email')}
          submitCredentials={submitCredentials}
        />
      </AccountFormScreen>
    );
  }

  return (
    <AccountFormScreen title="Sign in" back="arrow">
      {isGuest && (
        <TipCard
          icon="images"
          tone="green"
          message="What you have drawn as a guest will be added to your account."
        />
      )}
      <EmailField form={form} nextFieldName="password" />
      <PasswordField form={form} />
      <FormError message={form.submitError} />
      <AppButton title="Sign in" loading={form.isSubmitting} onPress={form.submit} />
      {isMailEnabled && (
        <>
          <AppButton
            title="E-mail me a code instead"
            icon="mail-outline"
            variant="outline"
            onPress={() => setCodePurpose('signin')}
          />
          <View>
            <AppButton
              title="I forgot my password"
              variant="text"
              onPress={() => setCodePurpose('reset')}
            />
            <AppButton
              title="Create an account"
              variant="text"
              onPress={() => navigation.replace('Register', route.params)}
            />
          </View>
        </>
      )}
    </AccountFormScreen>
  );
}
