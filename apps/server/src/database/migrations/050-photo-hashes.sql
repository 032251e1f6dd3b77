-- Finds a photo's copies in other visits without reading the table.
CREATE INDEX ON media_items (sha256, visit_id) WHERE deleted_at IS NULL;
