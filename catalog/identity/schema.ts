export const IDENTITY_SCHEMA = `
-- One row for each distinct description. A product goes by the id of its oldest.
CREATE TABLE products (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  description TEXT NOT NULL UNIQUE,
  category TEXT NOT NULL,
  -- Null until a reconcile has placed it.
  maker TEXT,
  merged_into INTEGER
) STRICT;
CREATE INDEX products_by_maker ON products (maker, category);
CREATE INDEX products_by_merge ON products (merged_into) WHERE merged_into IS NOT NULL;

-- Where each description has been seen, and at which size.
CREATE TABLE product_sightings (
  description_id INTEGER NOT NULL,
  store_id TEXT NOT NULL,
  size TEXT NOT NULL,
  PRIMARY KEY (description_id, store_id, size)
) STRICT, WITHOUT ROWID;

-- The brands that names are searched for.
CREATE TABLE brands (key TEXT NOT NULL, category TEXT NOT NULL, PRIMARY KEY (key, category)) STRICT, WITHOUT ROWID;

-- What the next reconcile owes: a maker for each description past this id, and a look at each range with news.
CREATE TABLE placing (done_through INTEGER NOT NULL) STRICT;
INSERT INTO placing VALUES (0);
CREATE TABLE unsettled_ranges (
  maker TEXT NOT NULL,
  category TEXT NOT NULL,
  PRIMARY KEY (maker, category)
) STRICT, WITHOUT ROWID;
`;
