import { joinFormSchema } from '@sureline/core/rooms';
import { StyleSheet } from 'react-native';
import { joinRoom } from '../../api/roomService';
import { FormError, FormField, useSchemaForm } from '../../components/forms';
import { AppButton, Dialog } from '../../components/ui';
import { useRoomEntry } from '../../hooks/useRooms';
import { fonts, textStyles } from '../../styles';

export function JoinCodeDialog({ onClose }) {
  const { openRoom, showRefusal } = useRoomEntry();
  const form = useSchemaForm({
    schema: joinFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      try {
        openRoom(await joinRoom(code));
      } catch (error) {
        // The Room screen opens the Paywall, and keeps `code` for after a purchase.
        if (error.code === 'session_limit') openRoom(code);
        else if (error.code === 'room_full') showRefusal(error);
        else throw error;
      }
      onClose();
    },
  });

  return (
    <Dialog title="Join with code" onClose={onClose}>
      <FormField
        form={form}
        name="code"
        label="Room code"
        hint="Type your friend's code, or paste their invite."
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        style={styles.input}
        onSubmitEditing={form.submit}
      />
      <FormError message={form.submitError} />
      <AppButton title="Join" loading={form.isSubmitting} onPress={form.submit} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: fonts.heavy,
    fontSize: textStyles.title.fontSize,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
