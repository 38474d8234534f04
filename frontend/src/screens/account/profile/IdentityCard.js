import { updateProfileSchema } from '@sureline/core/accounts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameField } from '../../../components/account';
import { FormError, useSchemaForm } from '../../../components/forms';
import {
  AppButton,
  AppText,
  Dialog,
  GradientView,
  IconButton,
  Surface,
} from '../../../components/ui';
import { colors, radii, sizes } from '../../../styles';
import { saveProfileFields } from '../../../sync/profileSync';

function NameDialog({ user, onClose }) {
  const form = useSchemaForm({
    schema: updateProfileSchema,
    defaultValues: { displayName: user.displayName },
    onSubmit: (fields) => saveProfileFields(user.id, fields).then(onClose),
  });
  return (
    <Dialog title="Change your name" onClose={onClose}>
      <NameField form={form} autoFocus selectTextOnFocus />
      <FormError message={form.submitError} />
      <AppButton title="Save" loading={form.isSubmitting} onPress={form.submit} />
    </Dialog>
  );
}

export function IdentityCard({ user }) {
  const [isEditing, setIsEditing] = useState(false);
  const [initial] = user.displayName.toUpperCase();
  return (
    <Surface variant="row">
      <GradientView aria-hidden gradient="brand" style={styles.avatar}>
        <AppText variant="title" color={colors.textOnColor}>
          {initial}
        </AppText>
      </GradientView>
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="small" muted numberOfLines={1}>
          {user.email ?? 'No account yet'}
        </AppText>
      </View>
      <IconButton
        icon="create-outline"
        label="Change your name"
        color={colors.primary}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NameDialog user={user} onClose={() => setIsEditing(false)} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.childTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
