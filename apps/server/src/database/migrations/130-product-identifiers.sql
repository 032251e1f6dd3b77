-- An import matches on these. A UPC is its EAN without the leading zero.
CREATE UNIQUE INDEX active_product_codes ON products (lower(code)) WHERE NOT archived;
CREATE UNIQUE INDEX active_product_barcodes ON products (nullif(ltrim(lower(barcode), '0'), ''))
  WHERE NOT archived;
