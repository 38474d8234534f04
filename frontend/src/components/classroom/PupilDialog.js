import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { resetPupilPassword, unlockPupil } from '../../api/classroomService';
import { useClassMutation } from '../../hooks/useClasses';
import { useCardPrinting } from '../../hooks/usePrinting';
import { FormError } from '../forms';
import { AppButton, AppText, Dialog, TipCard } from '../ui';
import { PasswordPictures } from './PasswordPictures';

function PasswordSection({ schoolClass, pupil }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useClassMutation(schoolClass.id, resetPupilPassword);
  const printing = useCardPrinting(schoolClass);

  if (isConfirming) {
    return (
      <>
        <AppText>
          {pupil.displayName} will be signed out everywhere and will need a new card. Their work is
          kept.
        </AppText>
        <FormError message={reset.error?.message} />
        <AppButton
          title="Give new pictures"
          variant="danger"
          loading={reset.isPending}
          onPress={() => reset.mutate(pupil.id, { onSuccess: () => setIsConfirming(false) })}
        />
        <AppButton
          title="Keep these pictures"
          variant="outline"
          onPress={() => setIsConfirming(false)}
        />
      </>
    );
  }
  return (
    <>
      <AppText variant="label" muted centered>
        {reset.isSuccess ? 'New picture password' : 'Picture password'}
      </AppText>
      <PasswordPictures pictureIds={pupil.picturePassword} slotSize={80} />
      <AppButton
        title="Print their card"
        icon="print-outline"
        variant="outline"
        onPress={() => printing.mutate([pupil])}
      />
      <AppButton
        title="Reset password"
        icon="refresh"
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
}

/**
 * A pupil's sign-in controls, below `children`. Without `showsPassword` the password takes one more
 * tap, because the board may be on a projector.
 */
export function PupilDialog({ schoolClass, pupil, showsPassword = false, onClose, children }) {
  const navigation = useNavigation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(showsPassword);
  const unlock = useClassMutation(schoolClass.id, unlockPupil);

  function openPupilPage() {
    onClose();
    navigation.navigate('Child', { childId: pupil.id });
  }

  return (
    <Dialog title={pupil.displayName} onClose={onClose}>
      {pupil.isLockedOut && (
        <TipCard
          icon="lock-closed"
          title="Locked out"
          message="Too many wrong pictures."
          action={
            <AppButton
              title="Unlock"
              size="small"
              loading={unlock.isPending}
              onPress={() => unlock.mutate(pupil.id)}
            />
          }
        />
      )}
      <FormError message={unlock.error?.message} />
      {children}
      {isPasswordVisible ? (
        <PasswordSection schoolClass={schoolClass} pupil={pupil} />
      ) : (
        <AppButton
          title="Show picture password"
          icon="key-outline"
          variant="outline"
          onPress={() => setIsPasswordVisible(true)}
        />
      )}
      <AppButton title="Pictures, skills and profile" icon="person" onPress={openPupilPage} />
    </Dialog>
  );
}
