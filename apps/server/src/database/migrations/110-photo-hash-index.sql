-- The dashboard looks up every photo of the day at a random position in this index. A hash index
-- is a quarter of the B-tree's size, so it stays in shared_buffers for longer as history grows.
DROP INDEX media_items_sha256_visit_id_idx;
CREATE INDEX photo_hashes ON media_items USING hash (sha256) WHERE deleted_at IS NULL;
