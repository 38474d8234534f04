import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { findUser } from '../accounts/users.js';
import { savePurchase } from './queries.js';

export function createRoutes({ pool, verifyReceipt }) {
  const receiptLimit = createRateLimit(pool, { name: 'receipts', limit: 30, windowSeconds: 60 });
  return [
    {
      method: 'get',
      path: '/billing/entitlement',
      handler: ({ user }) => user.entitlement,
    },
    {
      method: 'post',
      path: '/billing/receipts',
      body: z.object({ receipt: z.string().min(1) }),
      async handler({ user, body }) {
        if (!verifyReceipt) {
          throw new ApiError(403, 'billing_disabled', 'Subscriptions aren’t on sale yet.');
        }
        await receiptLimit.consume(user.id);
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
