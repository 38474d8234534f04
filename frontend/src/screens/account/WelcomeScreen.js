import { signIn } from '../../api/accountService';
import { AppButton, Screen } from '../../components/ui';
import { startSession } from '../../stores/sessionStore';

async function signInAsGuest() {
  await startSession(await signIn({ guest: true, skillLevel: 'new' }));
}

export function WelcomeScreen() {
  return (
    <Screen variant="form" title="Sureline">
      <AppButton title="Start drawing" onPress={signInAsGuest} />
    </Screen>
  );
}
