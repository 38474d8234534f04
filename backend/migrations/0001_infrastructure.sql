-- Up Migration

-- Schema required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Schema required by @socket.io/postgres-adapter, for events too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
