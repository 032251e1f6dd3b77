-- Rows are archived, never deleted. A template version keeps its own copy of each product.
CREATE TABLE products (
  id         uuid PRIMARY KEY,
  name       text NOT NULL,
  code       text,
  barcode    text,
  brand      text,
  archived   boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON products
  FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
