import { monthsInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';

export const PLAN_LABELS = {
  weekly: { title: 'Weekly', period: 'week' },
  monthly: { title: 'Monthly', period: 'month' },
  yearly: { title: 'Yearly', period: 'year' },
};

export function formatEntitlement({ plan, expiresAt }) {
  const planName = `${PLAN_LABELS[plan].title} plan`;
  return expiresAt ? `${planName}, until ${format(expiresAt, 'd MMMM yyyy')}` : planName;
}

export function formatPlanPrice({ id, price }) {
  return `${price} a ${PLAN_LABELS[id].period}`;
}

/** How much less a year costs on the yearly plan than on the monthly one, rounded down. */
export function getYearlySavingPercent(plans) {
  const getAmount = (planId) => plans.find(({ id }) => id === planId)?.amount;
  return Math.floor(100 * (1 - getAmount('yearly') / (monthsInYear * getAmount('monthly'))));
}
