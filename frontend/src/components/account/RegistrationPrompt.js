import { useNavigation } from '@react-navigation/native';
import { AppButton, AppText } from '../ui';

/** Tells a guest the `reason` that a screen needs an account. Registering opens `nextRouteName`. */
export function RegistrationPrompt({ reason, nextRouteName }) {
  const navigation = useNavigation();
  return (
    <>
      <AppText muted centered>
        {reason}
      </AppText>
      <AppButton
        title="Create an account"
        onPress={() => navigation.replace('Register', { next: nextRouteName })}
      />
    </>
  );
}
