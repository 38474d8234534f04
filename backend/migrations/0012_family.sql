-- Up Migration

CREATE TABLE child_consents (
  child_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('parent', 'teacher')),
  -- The wording that the child's owner agreed to.
  statement text NOT NULL,
  given_at timestamptz NOT NULL DEFAULT now()
);

-- The verifier of an adult's PIN. Their devices fetch it, to check the PIN offline.
CREATE TABLE family_pins (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  salt text NOT NULL,
  hash text NOT NULL
);
