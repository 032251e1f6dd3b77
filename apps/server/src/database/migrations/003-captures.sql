CREATE TABLE attendances (
  id                 uuid PRIMARY KEY,
  visit_id           uuid NOT NULL REFERENCES visits,
  type               text NOT NULL CHECK (type IN ('check_in', 'check_out')),
  sequence_number    integer,
  at                 timestamptz(3) NOT NULL,
  utc_offset_minutes integer,
  lat                double precision,
  lng                double precision,
  accuracy_m         double precision,
  distance_m         double precision,
  inside             boolean,
  is_mock_location   boolean,
  is_backdated       boolean NOT NULL,
  is_clock_adjusted  boolean NOT NULL,
  clock_offset_ms    bigint,
  synced_at          timestamptz(3) NOT NULL
);
CREATE INDEX ON attendances (visit_id);

-- Applies the order of sortAttendances in packages/domain, so that open and started visits can
-- be found without reading their attendances.
CREATE FUNCTION update_last_attendance_type() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  affected_visit_id uuid;
BEGIN
  FOR affected_visit_id IN SELECT DISTINCT visit_id FROM inserted_attendances ORDER BY 1 LOOP
    -- Locking in a statement of its own lets the update see concurrently committed attendances.
    PERFORM FROM visits WHERE id = affected_visit_id FOR NO KEY UPDATE;
    UPDATE visits SET last_attendance_type = (
      SELECT type FROM attendances
      WHERE visit_id = affected_visit_id
      ORDER BY
        CASE WHEN bool_and(sequence_number IS NOT NULL) OVER () THEN sequence_number END DESC,
        at DESC,
        type = 'check_out' DESC
      LIMIT 1
    )
    WHERE id = affected_visit_id;
  END LOOP;
  RETURN NULL;
END $$;
CREATE TRIGGER update_last_attendance_type AFTER INSERT ON attendances
  REFERENCING NEW TABLE AS inserted_attendances
  FOR EACH STATEMENT EXECUTE FUNCTION update_last_attendance_type();

CREATE TABLE permanence_samples (
  id       uuid PRIMARY KEY,
  visit_id uuid NOT NULL REFERENCES visits,
  at       timestamptz(3) NOT NULL,
  lat      double precision NOT NULL,
  lng      double precision NOT NULL,
  inside   boolean NOT NULL
);
CREATE INDEX ON permanence_samples (visit_id);

-- The current submission of each response.
CREATE TABLE survey_responses (
  id               uuid PRIMARY KEY,
  visit_id         uuid NOT NULL REFERENCES visits,
  template_id      uuid NOT NULL,
  template_version integer NOT NULL,
  revision         integer NOT NULL,
  answers          jsonb NOT NULL,
  status           text NOT NULL CHECK (status = 'submitted'),
  submitted_at     timestamptz(3) NOT NULL,
  synced_at        timestamptz(3) NOT NULL,
  FOREIGN KEY (template_id, template_version) REFERENCES survey_template_versions
);
CREATE INDEX ON survey_responses (visit_id);

-- Every distinct submission that is not the current one.
CREATE TABLE superseded_submissions (
  response_id      uuid NOT NULL REFERENCES survey_responses,
  template_version integer NOT NULL,
  revision         integer NOT NULL,
  answers          jsonb NOT NULL,
  submitted_at     timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON superseded_submissions (response_id, revision, submitted_at, md5(answers::text));

-- A row with deleted_at is a tombstone. If the delete arrived first, it has no file columns.
CREATE TABLE media_items (
  id          uuid PRIMARY KEY,
  visit_id    uuid NOT NULL REFERENCES visits,
  -- No foreign key: a file may arrive before its response.
  response_id uuid,
  question_id text,
  kind        text CHECK (kind IN ('photo', 'video')),
  size_bytes  integer,
  duration_s  double precision,
  captured_at timestamptz(3),
  sha256      text,
  deleted_at  timestamptz(3),
  CHECK (deleted_at IS NOT NULL OR (kind, size_bytes, captured_at, sha256) IS NOT NULL)
);
CREATE INDEX ON media_items (visit_id);
