/** Stores a verified purchase. It belongs to one user at a time: the last one to present it. */
export async function savePurchase(database, userId, { purchaseId, plan, expiresAt }) {
  await database.query(
    `INSERT INTO entitlements (user_id, purchase_id, plan, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (purchase_id) DO UPDATE
     SET user_id = excluded.user_id, plan = excluded.plan, expires_at = excluded.expires_at`,
    [userId, purchaseId, plan, expiresAt],
  );
}

/** Replaces the user's operator grant. Store purchases are unaffected. */
export async function grantPremium(database, userId, { plan, expiresAt }) {
  await database.query(
    `WITH replaced AS (DELETE FROM entitlements WHERE user_id = $1 AND purchase_id IS NULL)
     INSERT INTO entitlements (user_id, plan, expires_at) VALUES ($1, $2, $3)`,
    [userId, plan, expiresAt],
  );
}

export async function mergeGuestEntitlements(client, { guestId, userId }) {
  await client.query('UPDATE entitlements SET user_id = $2 WHERE user_id = $1', [guestId, userId]);
}
