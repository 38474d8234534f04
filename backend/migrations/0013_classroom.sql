-- Up Migration

CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  teacher_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  code text NOT NULL UNIQUE,
  is_sign_in_open boolean NOT NULL DEFAULT true,
  pens_down_until timestamptz,
  -- Of the IP address that last used the class. That address is exempt from the wrong-code limit.
  address_hash text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON classes (teacher_id);

-- A pupil is a child with a class. Its owner is the class's teacher.
ALTER TABLE users
  ADD class_id uuid REFERENCES classes ON DELETE CASCADE,
  ADD CHECK (class_id IS NULL OR kind = 'child');
CREATE INDEX ON users (class_id);

ALTER TABLE rooms ADD FOREIGN KEY (class_id) REFERENCES classes ON DELETE CASCADE;

CREATE TABLE pupil_credentials (
  pupil_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Not hashed: the teacher reprints it, and no hash protects one of 504 combinations.
  picture_password text[] NOT NULL,
  password_version integer NOT NULL DEFAULT 1,
  failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE TABLE assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('lesson', 'course', 'trainer')),
  target_id text NOT NULL,
  due_date date NOT NULL,
  assigned_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (class_id, kind, target_id)
);

-- Each pupil's last report to the live board. Devices repeat it when they reconnect.
CREATE UNLOGGED TABLE board_tiles (
  pupil_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 1,
  socket_id text, -- null while disconnected
  seen_at timestamptz NOT NULL DEFAULT now(), -- renewed by the process that holds the socket
  activity text NOT NULL,
  lesson json,
  reported_at timestamptz NOT NULL DEFAULT now()
);
