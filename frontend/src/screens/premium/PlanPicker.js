import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceCard } from '../../components/account';
import { AppButton, AppText, QueryView, Tag } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { spacing } from '../../styles';
import { formatPlanPrice, getYearlySavingPercent, PLAN_LABELS } from './plans';
import { useBilling } from './useBilling';

function PlanForm({ plans, purchase }) {
  const [planId, setPlanId] = useState('monthly');
  const selectedPlan = plans.find(({ id }) => id === planId) ?? plans[0];
  const savingPercent = getYearlySavingPercent(plans);
  const savingTag = savingPercent > 0 && <Tag label={`Save ${savingPercent}%`} tone="green" />;
  if (!selectedPlan) return <AppText centered>The store has no plans on sale here.</AppText>;
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {plans.map((plan) => (
          <ChoiceCard
            key={plan.id}
            title={PLAN_LABELS[plan.id].title}
            subtitle={formatPlanPrice(plan)}
            right={plan.id === 'yearly' && savingTag}
            selected={plan === selectedPlan}
            onPress={() => setPlanId(plan.id)}
          />
        ))}
      </View>
      <AppText variant="caption" muted centered>
        Renews until you cancel. The daily lesson is always free.
      </AppText>
      <AppButton
        title={`Subscribe for ${formatPlanPrice(selectedPlan)}`}
        loading={purchase.isPending}
        onPress={() => purchase.mutate(selectedPlan.id)}
      />
    </>
  );
}

export function PlanPicker() {
  const { plansQuery, purchase, restore } = useBilling(useGoBack());
  return (
    <>
      <QueryView query={plansQuery}>
        {(plans) => <PlanForm plans={plans} purchase={purchase} />}
      </QueryView>
      <AppButton
        title="Restore purchases"
        variant="text"
        size="small"
        disabled={purchase.isPending}
        loading={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm } });
