import { useState } from 'react';
import { ParentalGateDialog } from '../../components/family';
import { IconButton, showErrorToast } from '../../components/ui';
import { colors } from '../../styles';
import { leaveStartClass, useLatestDeviceClass } from '../../sync/deviceClasses';
import { ClassSignIn } from './join/ClassSignIn';

function leaveClass() {
  leaveStartClass().catch((error) => showErrorToast("We couldn't leave the class", error));
}

/** A class device between pupils: the class's names, and a gated exit for adults. */
export function ClassDeviceScreen() {
  const deviceClass = useLatestDeviceClass();
  const [isGateVisible, setIsGateVisible] = useState(false);
  const exitButton = (
    <IconButton
      icon="lock-closed-outline"
      label="Grown-ups"
      color={colors.textMuted}
      onPress={() => setIsGateVisible(true)}
    />
  );
  return (
    <>
      <ClassSignIn initialCode={deviceClass?.roster.code} right={exitButton} />
      {isGateVisible && (
        <ParentalGateDialog
          message="To use Sureline yourself, work out:"
          onAccepted={leaveClass}
          onClose={() => setIsGateVisible(false)}
        />
      )}
    </>
  );
}
