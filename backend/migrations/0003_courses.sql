-- Up Migration

-- Courses and lessons that leave the content directory are flagged, not deleted, so that the
-- progress that references them survives.
CREATE TABLE courses (
  id text PRIMARY KEY,
  -- The Course record without `lessons` and `publishedAt`.
  summary jsonb NOT NULL,
  manifest_date date,
  queued_date date,
  published_at date GENERATED ALWAYS AS (coalesce(queued_date, manifest_date)) STORED,
  is_removed boolean NOT NULL DEFAULT false
);

CREATE TABLE lessons (
  id text PRIMARY KEY,
  course_id text NOT NULL REFERENCES courses,
  -- The LessonSummary record.
  summary jsonb NOT NULL,
  -- The rest of the Lesson record: palette, backdrop, picture and steps.
  content jsonb NOT NULL,
  is_removed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON lessons (course_id);

-- Server processes cache the catalogue until this single row changes.
CREATE TABLE library_revision (revision bigint NOT NULL);
INSERT INTO library_revision VALUES (0);

CREATE FUNCTION increment_library_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE library_revision SET revision = revision + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER increment_revision AFTER INSERT OR UPDATE OR DELETE ON courses
  FOR EACH STATEMENT EXECUTE FUNCTION increment_library_revision();
CREATE TRIGGER increment_revision AFTER INSERT OR UPDATE OR DELETE ON lessons
  FOR EACH STATEMENT EXECUTE FUNCTION increment_library_revision();

CREATE TABLE daily_assignments (
  date date PRIMARY KEY,
  lesson_id text NOT NULL REFERENCES lessons
);
CREATE INDEX ON daily_assignments (lesson_id, date);
