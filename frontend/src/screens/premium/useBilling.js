import { isPremium } from '@sureline/core/access';
import { useMutation, useQuery } from '@tanstack/react-query';
import { showErrorToast, showToast } from '../../components/ui';
import { getServices } from '../../config/services';
import { updateStoredUser, useCurrentUser } from '../../stores/sessionStore';

/**
 * A store, handed to startApp as `billing`. It sends receipts to the server (api/billingService),
 * because only the server can grant an Entitlement. Error messages must be written for users.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{id: string, price: string, amount: number}[]>} getPlans `id` is
 *   'weekly', 'monthly' or 'yearly'. `price` is the store's own formatting of `amount`.
 * @property {(planId: string) => Promise<object | null>} purchase The Entitlement, or null if the
 *   user cancelled.
 * @property {() => Promise<object>} restore The Entitlement after resending earlier receipts.
 * @property {() => Promise<object>} getEntitlement
 */

/** Requires a Billing vendor. `onUnlocked` runs after a purchase or restore that grants premium. */
export function useBilling(onUnlocked) {
  const { billing } = getServices();
  const userId = useCurrentUser().id;

  async function loadPlans() {
    // A purchase made on another device must not be offered again.
    const [plans, entitlement] = await Promise.all([billing.getPlans(), billing.getEntitlement()]);
    await updateStoredUser(userId, { entitlement });
    return plans;
  }

  async function unlockPremium(entitlement) {
    await updateStoredUser(userId, { entitlement });
    showToast('Premium is on', { message: 'Every course is open. Enjoy!' });
    onUnlocked();
  }

  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: loadPlans,
    persister: undefined,
    // Returning from the store's payment sheet must not fetch the entitlement from before it.
    staleTime: Infinity,
    gcTime: 0,
  });
  const purchase = useMutation({
    async mutationFn(planId) {
      const entitlement = await billing.purchase(planId);
      if (isPremium(entitlement)) await unlockPremium(entitlement);
    },
    onError: (error) =>
      showErrorToast("The purchase didn't finish. If you paid, tap Restore.", error),
  });
  const restore = useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      if (!isPremium(entitlement))
        throw new Error('This store account has no active subscription.');
      await unlockPremium(entitlement);
    },
    onError: (error) => showErrorToast('Nothing was restored', error),
  });
  return { plansQuery, purchase, restore };
}
