-- Up Migration

-- A user's Entitlement record is their unexpired row with the latest expiry.
CREATE TABLE entitlements (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The store's id of the subscription, or null for an operator's grant.
  purchase_id text UNIQUE,
  plan text NOT NULL CHECK (plan IN ('weekly', 'monthly', 'yearly')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON entitlements (user_id, expires_at);
