import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { findUser } from '../accounts/users.js';
import { savePurchase } from './queries.js';

export function createRoutes({ pool, verifyReceipt }) {
  return [
    {
      method: 'get',
      path: '/billing/entitlement',
      handler: ({ user }) => user.entitlement,
    },
    {
      method: 'post',
      path: '/billing/receipts',
      rateLimit: { name: 'receipts', limit: 30, windowSeconds: 60 },
      body: z.object({ receipt: z.string().min(1) }),
      async handler({ user, body }) {
        if (!verifyReceipt) {
          throw new ApiError(403, 'billing_disabled', 'Subscriptions aren’t on sale yet.');
        }
        const purchase = await verifyReceipt(body.receipt);
        if (!purchase) {
          throw new ApiError(400, 'invalid_receipt', 'The store didn’t recognise that purchase.');
        }
        await savePurchase(pool, user.id, purchase);
        return (await findUser(pool, user.id)).entitlement;
      },
    },
  ];
}
