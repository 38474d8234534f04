import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { spacing } from '../../styles';
import { AccountActions } from './profile/AccountActions';
import { AccountPrompt } from './profile/AccountPrompt';
import { ActivitySummary } from './profile/ActivitySummary';
import { DrawingSettings } from './profile/DrawingSettings';
import { IdentityCard } from './profile/IdentityCard';
import { DeviceLinks, FeatureLinks } from './profile/ProfileLinks';

export function ProfileScreen() {
  const user = useCurrentUser();
  const { isTablet } = useLayout();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <Screen title="Profile">
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={columnStyle}>
          <IdentityCard user={user} />
          <AccountPrompt user={user} />
          <ActivitySummary />
          <FeatureLinks user={user} />
        </View>
        <View style={columnStyle}>
          <DrawingSettings user={user} />
          <DeviceLinks />
          <AccountActions user={user} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  column: { flex: 1 },
});
