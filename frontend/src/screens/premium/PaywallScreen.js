import { isPremium } from '@sureline/core/access';
import { StyleSheet, View } from 'react-native';
import { ShowcaseLayout } from '../../components/account';
import { AppText, Grid, Icon, Screen, TipCard } from '../../components/ui';
import { getServices } from '../../config/services';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../stores/sessionStore';
import { spacing, tones } from '../../styles';
import { PlanPicker } from './PlanPicker';
import { formatEntitlement } from './plans';

const BENEFITS = ['Every course', 'A new one weekly', 'Unlimited rooms', 'All trainers, no ads'];

function PremiumOffer() {
  const { entitlement } = useCurrentUser();
  const isOnline = useIsOnline();
  if (isPremium(entitlement)) {
    return (
      <TipCard icon="sparkles" title="You have Premium" message={formatEntitlement(entitlement)} />
    );
  }
  if (!isOnline) {
    return (
      <TipCard
        icon="cloud-offline"
        tone="gray"
        title="You're offline"
        message="Premium needs a connection. Your downloaded free lessons still work."
      />
    );
  }
  if (!getServices().billing) {
    return (
      <TipCard
        icon="time"
        tone="blue"
        title="Subscriptions are not on sale yet"
        message="Until they are, there is a free lesson every day, and free courses to draw."
      />
    );
  }
  return <PlanPicker />;
}

/** `route.params.reason` is the code of the refusal that opened the Paywall, if any. */
export function PaywallScreen({ route }) {
  const isAtSessionLimit = route.params?.reason === 'session_limit';
  return (
    <Screen title="Sureline Premium" back="close">
      <ShowcaseLayout
        pictureNames={['reader', 'tiger', 'cottage']}
        gradient="handwriting"
        title={isAtSessionLimit ? "Today's free session is used" : 'Draw all of it'}
      >
        <Grid columnCount={2}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="checkmark-circle" size={20} color={tones.green.foreground} />
              <AppText variant="label" style={styles.benefitText}>
                {benefit}
              </AppText>
            </View>
          ))}
        </Grid>
        <PremiumOffer />
      </ShowcaseLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: spacing.xs },
  benefitText: { flex: 1 },
});
