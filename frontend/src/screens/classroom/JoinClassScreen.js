import { normalizeJoinCode } from '@sureline/core/rooms';
import { useState } from 'react';
import { PinDialog } from '../../components/family';
import { Screen, TipCard } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { useCurrentUser } from '../../stores/sessionStore';
import { useLatestDeviceClass } from '../../sync/deviceClasses';
import { getFamilyAdultId } from '../../sync/familySync';
import { ClassSignIn } from './join/ClassSignIn';

/** Says what a pupil's sign-in does to `user`, who has the device now. */
function HandoverNotice({ user }) {
  if (user?.kind === 'guest') {
    return (
      <TipCard
        icon="lock-closed"
        title="Your guest pictures stay on this device."
        message="To get back to them, tap Next pupil, then the padlock."
      />
    );
  }
  if (!getFamilyAdultId(user)) return null;
  return (
    <TipCard
      icon="log-out"
      title="A grown-up is signed in on this device."
      message="When a pupil signs in, the grown-up is signed out. Nothing is lost."
    />
  );
}

/** Opened from Welcome, or from a class's link by whoever is signed in. */
export function JoinClassScreen({ route }) {
  const user = useCurrentUser();
  const goBack = useGoBack();
  const adultId = getFamilyAdultId(user);
  // Joining a class leaves a family child's profile, which takes the adult's PIN.
  const [needsPin, setNeedsPin] = useState(user?.kind === 'child' && adultId !== null);
  const latestRoster = useLatestDeviceClass()?.roster;
  const defaultCode = latestRoster?.pupils.length > 0 ? latestRoster.code : undefined;
  const linkCode = route.params?.code && normalizeJoinCode(route.params.code);

  if (needsPin) {
    return (
      <Screen title="Join my class">
        <PinDialog adultId={adultId} onAccepted={() => setNeedsPin(false)} onClose={goBack} />
      </Screen>
    );
  }
  return (
    <ClassSignIn
      key={linkCode}
      initialCode={linkCode ?? defaultCode}
      notice={<HandoverNotice user={user} />}
      onBack={goBack}
    />
  );
}
