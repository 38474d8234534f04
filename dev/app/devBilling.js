import { fetchEntitlement, submitReceipt } from '@sureline/frontend/src/api/billingService';
import { apiClient } from '@sureline/frontend/src/api/client';

/** The Billing interface on the dev server's store, which charges nothing and remembers receipts. */
export const devBilling = {
  getPlans: () => apiClient.get('/dev-store/plans'),

  async purchase(planId) {
    const { receipt } = await apiClient.post('/dev-store/purchases', { planId });
    return submitReceipt(receipt);
  },

  async restore() {
    const purchases = await apiClient.get('/dev-store/purchases');
    const latestPurchase = purchases.at(-1);
    return latestPurchase ? submitReceipt(latestPurchase.receipt) : fetchEntitlement();
  },

  getEntitlement: fetchEntitlement,
};
