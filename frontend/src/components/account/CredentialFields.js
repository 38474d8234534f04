import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@sureline/core/accounts';
import { useMutation } from '@tanstack/react-query';
import { FormField } from '../forms';
import { AppButton, showErrorToast, showToast } from '../ui';

/** The keyboard's action key focuses the field `nextFieldName`, or submits the form without one. */
function ChainedField({ form, nextFieldName, ...fieldProps }) {
  return (
    <FormField
      form={form}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={nextFieldName ? 'next' : 'done'}
      submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (nextFieldName ? form.setFocus(nextFieldName) : form.submit())}
      {...fieldProps}
    />
  );
}

export function NameField(props) {
  return (
    <ChainedField
      name="displayName"
      label="Name"
      hint="People you draw with will see this."
      autoCapitalize="words"
      autoComplete="nickname"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <ChainedField
      name="email"
      label="E-mail address"
      inputMode="email"
      autoComplete="email"
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  return (
    <ChainedField
      secureTextEntry
      name="password"
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}

export function CodeField(props) {
  return (
    <ChainedField
      name="code"
      label={`${CODE_LENGTH}-digit code`}
      hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function ResendCodeButton({ requestNewCode }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestNewCode(),
    onSuccess: () => showToast('A new code is on its way'),
    onError: (error) => showErrorToast("We couldn't send a code", error),
  });
  return (
    <AppButton
      title="Send a new code"
      variant="text"
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}
