export const CATALOG_SCHEMA = `
CREATE TABLE stores (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  license_no TEXT NOT NULL,
  address TEXT NOT NULL,
  city TEXT NOT NULL,
  zip TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  phone TEXT,
  menu_url TEXT NOT NULL,
  hours TEXT NOT NULL,
  tax_included INTEGER NOT NULL,
  provider TEXT,
  menu_id TEXT,
  api_url TEXT,
  -- What the provider says, used where the operator has said nothing.
  provider_phone TEXT,
  provider_hours TEXT,
  menu_includes_tax INTEGER NOT NULL DEFAULT 0,
  removed INTEGER NOT NULL DEFAULT 0,
  license_problem TEXT,
  latest_menu_at INTEGER NOT NULL DEFAULT 0,
  complete_menu_at INTEGER NOT NULL DEFAULT 0,
  reader_version INTEGER NOT NULL,
  -- Raised by every change to the store or its listings, so that a running server knows what to load again.
  revision INTEGER NOT NULL DEFAULT 1
) STRICT;

CREATE TABLE listings (
  id INTEGER PRIMARY KEY,
  store_id TEXT NOT NULL REFERENCES stores,
  item_id TEXT NOT NULL,
  variant_key TEXT NOT NULL,
  -- The menu's own words, and what the item reader makes of them.
  menu_text TEXT NOT NULL,
  facts TEXT NOT NULL,
  words TEXT NOT NULL,
  product_id INTEGER NOT NULL,
  -- As the menu states them, tax and all.
  price_cents INTEGER NOT NULL,
  original_price_cents INTEGER,
  url TEXT,
  offers TEXT,
  active INTEGER NOT NULL,
  -- Runs of days at one price before tax: see history-column.ts.
  history TEXT NOT NULL,
  UNIQUE (store_id, item_id, variant_key)
) STRICT;
CREATE INDEX listings_by_product ON listings (product_id, store_id);

-- What changes for every listing every day, in rows narrow enough to rewrite cheaply.
CREATE TABLE listing_checks (
  store_id TEXT NOT NULL,
  listing_id INTEGER NOT NULL,
  checked_at INTEGER NOT NULL,
  -- Of what the menu said then, and that day's PricePoint. Null once the listing has left the menu.
  fingerprint TEXT,
  point_cents INTEGER NOT NULL,
  PRIMARY KEY (store_id, listing_id)
) STRICT, WITHOUT ROWID;

CREATE VIEW checked_listings AS
SELECT listings.*, checked_at FROM listings
JOIN listing_checks ON listing_checks.store_id = listings.store_id AND listing_id = id;

CREATE TABLE store_offers (
  store_id TEXT NOT NULL REFERENCES stores,
  key TEXT NOT NULL,
  offer TEXT NOT NULL,
  checked_at INTEGER NOT NULL,
  PRIMARY KEY (store_id, key)
) STRICT, WITHOUT ROWID;

-- Each day's last check, which a menu imported late must not undo.
CREATE TABLE menu_days (
  store_id TEXT NOT NULL REFERENCES stores,
  day INTEGER NOT NULL,
  checked_at INTEGER NOT NULL,
  PRIMARY KEY (store_id, day)
) STRICT, WITHOUT ROWID;

-- One row if the prices in this file are invented.
CREATE TABLE sample_mark (marked INTEGER PRIMARY KEY) STRICT;
`;
