-- Up Migration

-- A room's row is deleted when it ends, which also expires its code.
CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  type text NOT NULL CHECK (type IN ('canvas', 'race', 'public')),
  prompt text,
  -- A room that admits children is restricted to one circle: the family of owner_id if class_id
  -- is null, and otherwise that class and its teacher.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  class_id uuid,
  is_class_room boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 0, -- of the last room:state
  sequence integer NOT NULL DEFAULT 0, -- of the last room_log row
  stroke_count integer NOT NULL DEFAULT 0,
  point_count integer NOT NULL DEFAULT 0,
  lesson_id text,
  round integer NOT NULL DEFAULT 0,
  starts_at timestamptz,
  winner_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((type = 'race') = (lesson_id IS NOT NULL)),
  CHECK (type <> 'public' OR owner_id IS NULL)
);

CREATE TABLE room_members (
  room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'seated', 'left', 'removed')),
  seat smallint CHECK (seat BETWEEN 0 AND 3),
  socket_id text, -- null while disconnected
  seated_at timestamptz,
  seen_at timestamptz,
  save_sequence integer NOT NULL DEFAULT 0, -- rooms.sequence when another member last saved
  is_ready boolean NOT NULL DEFAULT true, -- for the next round of a race
  step_results jsonb, -- null unless the member is in the current round
  PRIMARY KEY (room_id, user_id)
);
CREATE UNIQUE INDEX ON room_members (room_id, seat) WHERE status = 'seated';
CREATE INDEX ON room_members (user_id);

-- An undo appends a row, and clears `stroke` in the row that added it.
CREATE TABLE room_log (
  room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
  sequence integer NOT NULL,
  stroke_id text NOT NULL,
  is_undo boolean NOT NULL DEFAULT false,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  stroke json,
  point_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (room_id, sequence),
  UNIQUE (room_id, stroke_id, is_undo)
);
CREATE INDEX ON room_log (author_id);
-- Rows are short-lived, so compression would only add latency.
ALTER TABLE room_log ALTER stroke SET STORAGE EXTERNAL;

CREATE TABLE multiplayer_usage (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (user_id, date)
);

CREATE TABLE room_blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_name text NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON room_blocks (blocked_user_id);

CREATE TABLE room_reports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  snapshot json NOT NULL, -- [{stroke, isReported}]
  created_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);

CREATE TABLE room_bans (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
