ALTER TABLE visits ADD COLUMN is_unplanned boolean NOT NULL DEFAULT false;

CREATE TABLE missed_visit_reports (
  id        uuid PRIMARY KEY,
  visit_id  uuid NOT NULL REFERENCES visits,
  -- The visit's plan_date when it was reported. The report applies to that date only.
  plan_date date NOT NULL,
  reason    text NOT NULL CHECK (reason IN ('store_closed', 'entry_refused', 'no_time', 'other')),
  note      text,
  at        timestamptz(3) NOT NULL
);
CREATE INDEX ON missed_visit_reports (visit_id);
