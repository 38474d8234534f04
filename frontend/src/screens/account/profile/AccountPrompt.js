import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppButton, AppText, GradientView, ListGroup, ListRow } from '../../../components/ui';
import { useIsMailEnabled } from '../../../hooks/useIsMailEnabled';
import { radii, spacing } from '../../../styles';

/** Asks a guest to register, and a registered user to confirm their address. */
export function AccountPrompt({ user }) {
  const navigation = useNavigation();
  if (!useIsMailEnabled() || user.emailConfirmed) return null;
  if (user.kind !== 'guest') {
    return (
      <ListGroup>
        <ListRow
          icon="mail-unread"
          tone="amber"
          title="Confirm your address"
          subtitle="So that you can always get back in"
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      </ListGroup>
    );
  }
  return (
    <GradientView gradient="drawing" style={styles.card}>
      <View>
        <AppText variant="heading">Save your work</AppText>
        <AppText variant="small">
          Only this device can reach a guest's pictures and streak. A free account keeps them safe.
        </AppText>
      </View>
      <View style={styles.buttons}>
        <AppButton
          title="Create an account"
          style={styles.button}
          onPress={() => navigation.navigate('Register')}
        />
        <AppButton
          title="Sign in"
          variant="light"
          style={styles.button}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
