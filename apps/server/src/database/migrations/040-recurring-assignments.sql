CREATE TABLE recurring_assignments (
  id                    uuid PRIMARY KEY,
  promoter_id           uuid NOT NULL REFERENCES users,
  store_id              uuid NOT NULL REFERENCES stores,
  -- ISO weekdays: 1 is Monday.
  weekdays              integer[] NOT NULL CHECK (weekdays <@ '{1,2,3,4,5,6,7}' AND weekdays <> '{}'),
  interval_weeks        integer NOT NULL CHECK (interval_weeks IN (1, 2, 4)),
  start_date            date NOT NULL,
  end_date              date CHECK (end_date >= start_date),
  planned_time          time,
  template_ids          uuid[] NOT NULL,
  required_template_ids uuid[] NOT NULL CHECK (required_template_ids <@ template_ids),
  is_ended              boolean NOT NULL DEFAULT false,
  updated_at            timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON recurring_assignments (promoter_id) WHERE NOT is_ended;
CREATE INDEX ON recurring_assignments (store_id) WHERE NOT is_ended;
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON recurring_assignments
  FOR EACH ROW EXECUTE FUNCTION advance_updated_at();

-- One row per generated visit. The row keeps its date when the visit is moved or cancelled
-- manually, so the primary key prevents that date from being generated again.
CREATE TABLE occurrences (
  assignment_id    uuid NOT NULL REFERENCES recurring_assignments,
  occurrence_date  date NOT NULL,
  visit_id         uuid NOT NULL REFERENCES visits,
  -- The visit's updated_at when the assignment last wrote it. Any other value means a manual edit.
  visit_updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (assignment_id, occurrence_date)
);

-- Applies the rule of listOccurrenceDates in packages/domain. Weeks count from the Monday on or
-- before start_date.
CREATE FUNCTION is_occurrence_date(assignment recurring_assignments, candidate date)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT NOT assignment.is_ended
    AND candidate BETWEEN assignment.start_date AND coalesce(assignment.end_date, 'infinity')
    AND extract(isodow FROM candidate)::integer = ANY (assignment.weekdays)
    AND (candidate - assignment.start_date + extract(isodow FROM assignment.start_date)::integer - 1)
      / 7 % assignment.interval_weeks = 0
$$;

-- Each applied absence, so that sending it again reassigns nothing.
CREATE TABLE absences (
  id            uuid PRIMARY KEY,
  promoter_id   uuid NOT NULL REFERENCES users,
  substitute_id uuid NOT NULL REFERENCES users,
  start_date    date NOT NULL,
  end_date      date NOT NULL
);
