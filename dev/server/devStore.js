import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PLAN_DURATION_DAYS, PLAN_IDS } from '@sureline/core/access';
import { addDays } from 'date-fns/addDays';
import express from 'express';
import { z } from 'zod';
import { parseInput } from '../../backend/http/validation.js';

const PLANS = [
  { id: 'weekly', price: '£2.99', amount: 2.99, currency: 'GBP' },
  { id: 'monthly', price: '£7.99', amount: 7.99, currency: 'GBP' },
  { id: 'yearly', price: '£49.99', amount: 49.99, currency: 'GBP' },
];

// Every install shares one store account by default, like one person's devices.
const accountSchema = z.object({ storeAccountId: z.string().min(1).max(100).default('sandbox') });
const orderSchema = accountSchema.extend({ planId: z.enum(PLAN_IDS) });

/**
 * Creates a stand-in for an app store: `router` sells plans under /dev-store, and `verifyReceipt`
 * confirms its receipts. Purchases survive a restart if `storagePath` names a JSON file.
 */
export function createDevStore({ storagePath } = {}) {
  const purchases =
    storagePath && existsSync(storagePath) ? JSON.parse(readFileSync(storagePath)) : [];

  function createPurchase({ storeAccountId, planId }) {
    const expiresAt = addDays(new Date(), PLAN_DURATION_DAYS[planId]);
    const purchase = { receipt: randomUUID(), storeAccountId, planId, expiresAt };
    purchases.push(purchase);
    if (storagePath) {
      mkdirSync(path.dirname(storagePath), { recursive: true });
      writeFileSync(storagePath, JSON.stringify(purchases));
    }
    return purchase;
  }

  async function verifyReceipt(receipt) {
    const purchase = purchases.find((candidate) => candidate.receipt === receipt);
    if (!purchase) return null;
    return { purchaseId: receipt, plan: purchase.planId, expiresAt: purchase.expiresAt };
  }

  const router = express
    .Router()
    .get('/dev-store/plans', (_request, response) => response.json(PLANS))
    .get('/dev-store/purchases', (request, response) => {
      const { storeAccountId } = parseInput(accountSchema, request.query);
      response.json(purchases.filter((purchase) => purchase.storeAccountId === storeAccountId));
    })
    .post('/dev-store/purchases', express.json(), (request, response) => {
      response.json(createPurchase(parseInput(orderSchema, request.body)));
    });

  return { router, verifyReceipt, purchases };
}
