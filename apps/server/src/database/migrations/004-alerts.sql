CREATE TABLE alerts (
  id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  visit_id        uuid NOT NULL REFERENCES visits,
  store_id        uuid NOT NULL REFERENCES stores,
  response_id     uuid NOT NULL REFERENCES survey_responses,
  question_id     text NOT NULL,
  type            text NOT NULL CHECK (type = 'zero_sales'),
  created_at      timestamptz(3) NOT NULL DEFAULT now(),
  acknowledged_by uuid REFERENCES users,
  resolved_at     timestamptz(3),
  UNIQUE (response_id, question_id)
);
CREATE INDEX ON alerts (visit_id);
