-- updated_at is the version that edits are compared with, so it must change on every edit,
-- including two edits in one transaction.
CREATE FUNCTION advance_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END $$;

CREATE TABLE stores (
  id         uuid PRIMARY KEY,
  name       text NOT NULL,
  chain      text,
  address    text NOT NULL,
  lat        double precision NOT NULL,
  lng        double precision NOT NULL,
  radius_m   integer NOT NULL CHECK (radius_m BETWEEN 50 AND 1000),
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON stores
  FOR EACH ROW EXECUTE FUNCTION advance_updated_at();

CREATE TABLE survey_templates (
  id             uuid PRIMARY KEY,
  latest_version integer NOT NULL,
  archived       boolean NOT NULL,
  updated_at     timestamptz(3) NOT NULL DEFAULT now()
);
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON survey_templates
  FOR EACH ROW EXECUTE FUNCTION advance_updated_at();

-- Rows are never updated or deleted.
CREATE TABLE survey_template_versions (
  template_id uuid NOT NULL REFERENCES survey_templates,
  version     integer NOT NULL,
  title       text NOT NULL,
  kind        text NOT NULL CHECK (kind IN ('native', 'web')),
  web_url     text,
  questions   jsonb NOT NULL,
  PRIMARY KEY (template_id, version)
);

CREATE TABLE visits (
  id                    uuid PRIMARY KEY,
  promoter_id           uuid NOT NULL REFERENCES users,
  store_id              uuid NOT NULL REFERENCES stores,
  plan_date             date NOT NULL,
  planned_time          time,
  template_ids          uuid[] NOT NULL,
  required_template_ids uuid[] NOT NULL CHECK (required_template_ids <@ template_ids),
  replaces_visit_id     uuid REFERENCES visits,
  is_cancelled          boolean NOT NULL DEFAULT false,
  -- Maintained by the trigger update_last_attendance_type. Null until the visit starts.
  last_attendance_type  text CHECK (last_attendance_type IN ('check_in', 'check_out')),
  updated_at            timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON visits (promoter_id, plan_date);
CREATE INDEX ON visits (store_id, plan_date);
CREATE INDEX open_visits ON visits (promoter_id) WHERE last_attendance_type = 'check_in';
CREATE TRIGGER advance_updated_at
  BEFORE UPDATE OF plan_date, planned_time, template_ids, required_template_ids, is_cancelled
  ON visits FOR EACH ROW EXECUTE FUNCTION advance_updated_at();

-- The latest edit that each device made to each plan record.
CREATE TABLE plan_edits (
  record_id         uuid NOT NULL,
  user_id           uuid NOT NULL REFERENCES users,
  -- Empty when the request named no device.
  device_id         text NOT NULL,
  sequence_number   bigint,
  -- The record's updated_at after this edit.
  record_updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (record_id, user_id, device_id)
);
