-- Lets the search for a store's previous response skip the visits of other templates in the
-- index, without reading their rows.
DROP INDEX visits_store_id_plan_date_idx;
CREATE INDEX store_visits ON visits (store_id, plan_date) INCLUDE (id, template_ids);
