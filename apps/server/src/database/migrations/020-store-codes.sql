-- The organization's own identifier for a store, which an import matches on.
ALTER TABLE stores ADD COLUMN code text;
CREATE UNIQUE INDEX active_store_codes ON stores (lower(code)) WHERE deleted_at IS NULL;
