-- Up Migration

-- Declared in ascending order, so that greatest() keeps the later status.
CREATE TYPE progress_status AS ENUM ('not_started', 'in_progress', 'completed');

CREATE TABLE lesson_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lesson_id text NOT NULL REFERENCES lessons,
  status progress_status NOT NULL,
  best_score smallint NOT NULL CHECK (best_score BETWEEN 0 AND 100),
  stars smallint NOT NULL CHECK (stars BETWEEN 0 AND 3),
  step_index smallint NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, lesson_id)
);

CREATE TABLE lesson_attempts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  lesson_id text NOT NULL REFERENCES lessons,
  score smallint NOT NULL CHECK (score BETWEEN 0 AND 100),
  step_scores jsonb NOT NULL,
  faults jsonb NOT NULL,
  duration_ms integer NOT NULL,
  finished_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON lesson_attempts (user_id, finished_at) INCLUDE (duration_ms);

CREATE TABLE daily_completions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  PRIMARY KEY (user_id, date)
);
