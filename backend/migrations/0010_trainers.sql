-- Up Migration

-- One row for each round. The device generates the id.
CREATE TABLE trainer_results (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  trainer_id text NOT NULL,
  finished_at timestamptz NOT NULL,
  duration_ms integer NOT NULL,
  score smallint NOT NULL CHECK (score BETWEEN 0 AND 100),
  points smallint NOT NULL,
  best_combo smallint NOT NULL,
  difficulty double precision NOT NULL,
  attempts json NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON trainer_results (user_id, trainer_id, finished_at) INCLUDE (points, best_combo);
CREATE INDEX ON trainer_results (user_id, finished_at) INCLUDE (duration_ms);
