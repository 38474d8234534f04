-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('guest', 'adult', 'child')),
  display_name text NOT NULL,
  email text UNIQUE CHECK (email = lower(email)),
  email_confirmed boolean NOT NULL DEFAULT false,
  password_hash text,
  skill_level text NOT NULL DEFAULT 'new' CHECK (skill_level IN ('new', 'some', 'experienced')),
  pressure_enabled boolean NOT NULL DEFAULT true,
  left_handed boolean NOT NULL DEFAULT false,
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  avatar text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((kind = 'adult') = (email IS NOT NULL)),
  CHECK ((kind = 'child') = (owner_id IS NOT NULL))
);
CREATE INDEX ON users (owner_id);

CREATE TABLE auth_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  parent_token_id uuid REFERENCES auth_tokens ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (user_id);
CREATE INDEX ON auth_tokens (parent_token_id);

CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('signin', 'confirm', 'reset')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);
