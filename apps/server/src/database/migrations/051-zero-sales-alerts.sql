-- product_id is null for a question that is not asked per product. It names a product of the
-- template version, so it has no foreign key.
ALTER TABLE alerts ADD COLUMN product_id uuid;
ALTER TABLE alerts DROP CONSTRAINT alerts_response_id_question_id_key;
CREATE UNIQUE INDEX ON alerts (response_id, question_id, coalesce(product_id::text, ''));

-- Hidden questions need no rule here, because their answers are never stored.
CREATE FUNCTION list_zero_sales_answers(response survey_responses)
RETURNS TABLE (question_id text, product_id uuid) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT flagged.id #>> '{}', zero_answer.product_id
  FROM survey_template_versions,
    jsonb_path_query(questions, '$[*] ? (@.zeroSalesFlag == true).id') AS flagged (id),
    LATERAL (SELECT response.answers -> (flagged.id #>> '{}') AS answer) AS question,
    LATERAL (
      SELECT NULL::uuid AS product_id WHERE answer = '0'
      UNION ALL
      SELECT key::uuid FROM jsonb_each(CASE WHEN jsonb_typeof(answer) = 'object' THEN answer END)
      WHERE value = '0'
    ) AS zero_answer
  WHERE template_id = response.template_id AND version = response.template_version
    AND kind = 'native'
$$;

CREATE FUNCTION update_zero_sales_alerts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  has_earlier_alerts boolean := false;
  alert_count integer;
BEGIN
  IF TG_OP = 'UPDATE' THEN
    has_earlier_alerts := EXISTS (SELECT FROM alerts WHERE response_id = NEW.id);
    UPDATE alerts SET resolved_at = now()
    WHERE response_id = NEW.id AND resolved_at IS NULL AND NOT EXISTS (
      SELECT FROM list_zero_sales_answers(NEW) AS answer
      WHERE answer.question_id = alerts.question_id
        AND answer.product_id IS NOT DISTINCT FROM alerts.product_id
    );
  END IF;

  INSERT INTO alerts (visit_id, store_id, response_id, question_id, product_id, type)
  SELECT visits.id, visits.store_id, NEW.id, answer.question_id, answer.product_id, 'zero_sales'
  FROM visits, list_zero_sales_answers(NEW) AS answer
  WHERE visits.id = NEW.visit_id
  ON CONFLICT (response_id, question_id, coalesce(product_id::text, '')) DO UPDATE
    SET resolved_at = NULL, acknowledged_by = NULL, created_at = now()
    WHERE alerts.resolved_at IS NOT NULL;
  GET DIAGNOSTICS alert_count = ROW_COUNT;

  IF alert_count > 0 AND NOT has_earlier_alerts THEN
    INSERT INTO notifications (user_id, type, data)
    SELECT users.supervisor_id, 'zero_sales', jsonb_build_object(
      'visitId', visits.id, 'storeId', stores.id, 'storeName', stores.name,
      'promoterName', users.full_name, 'alertCount', alert_count
    )
    FROM visits
    JOIN users ON users.id = visits.promoter_id
    JOIN stores ON stores.id = visits.store_id
    WHERE visits.id = NEW.visit_id AND users.supervisor_id IS NOT NULL;
  END IF;
  RETURN NULL;
END $$;

-- The WHEN conditions keep a response that has no 0 from calling the function at all.
CREATE TRIGGER create_zero_sales_alerts AFTER INSERT ON survey_responses FOR EACH ROW
  WHEN (NEW.answers @? 'strict $.**{1 to 2} ? (@ == 0)')
  EXECUTE FUNCTION update_zero_sales_alerts();
CREATE TRIGGER update_zero_sales_alerts AFTER UPDATE ON survey_responses FOR EACH ROW
  WHEN (
    NEW.answers @? 'strict $.**{1 to 2} ? (@ == 0)'
    OR OLD.answers @? 'strict $.**{1 to 2} ? (@ == 0)'
  )
  EXECUTE FUNCTION update_zero_sales_alerts();
