import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton, AppText, Dialog } from '../ui';

/** While `isEnabled`, asks before the screen closes. `onSave` resolves to whether it succeeded. */
export function LeaveDialog({ isEnabled, title, message, onSave, onDiscard }) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => setLeaveAction(data.action));
  if (!leaveAction) return null;

  const closeDialog = () => setLeaveAction(null);

  function leaveScreen() {
    closeDialog();
    onDiscard?.();
    navigation.dispatch(leaveAction);
  }

  async function saveAndLeave() {
    closeDialog();
    if (await onSave()) navigation.dispatch(leaveAction);
  }

  return (
    <Dialog title={title} onClose={closeDialog}>
      <AppText>{message}</AppText>
      {onSave && <AppButton title="Save and leave" onPress={saveAndLeave} />}
      <AppButton
        title={onSave ? 'Leave without saving' : 'Leave'}
        variant={onSave ? 'outline' : 'primary'}
        onPress={leaveScreen}
      />
      <AppButton title="Keep drawing" variant="text" onPress={closeDialog} />
    </Dialog>
  );
}
