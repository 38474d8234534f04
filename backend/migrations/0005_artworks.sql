-- Up Migration

CREATE TABLE artworks (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  lesson_id text,
  session_id text,
  layers json NOT NULL,
  byte_count integer NOT NULL DEFAULT 0, -- of its row in artwork_files
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON artworks (user_id, created_at DESC, id DESC);

CREATE TABLE artwork_files (
  artwork_id text PRIMARY KEY REFERENCES artworks ON DELETE CASCADE,
  image bytea NOT NULL, -- PNG
  thumbnail bytea NOT NULL, -- WebP
  drawing bytea -- gzipped JSON
);
-- The files are already compressed.
ALTER TABLE artwork_files
  ALTER image SET STORAGE EXTERNAL,
  ALTER thumbnail SET STORAGE EXTERNAL,
  ALTER drawing SET STORAGE EXTERNAL;

-- Ids of deleted artworks, so that a late or repeated upload does not restore them.
CREATE TABLE artwork_tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  artwork_id text NOT NULL,
  PRIMARY KEY (user_id, artwork_id)
);
