export const COLLECTION_SCHEMA = `
-- The latest try at each store's menu.
CREATE TABLE store_reads (
  store_id TEXT PRIMARY KEY REFERENCES stores,
  tried_at INTEGER NOT NULL,
  outcome TEXT NOT NULL,
  reason TEXT,
  -- The latest try that brought prices.
  good_at INTEGER
) STRICT;

-- A menu that lost most of its items, and waits for a second day to say the same.
CREATE TABLE doubted_menus (
  store_id TEXT PRIMARY KEY REFERENCES stores,
  day INTEGER NOT NULL,
  listings INTEGER NOT NULL
) STRICT;

-- A Retry-After that outlasts the run which got it.
CREATE TABLE host_waits (host TEXT PRIMARY KEY, until INTEGER NOT NULL) STRICT;

CREATE TABLE licenses (
  number TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  street TEXT NOT NULL,
  city TEXT NOT NULL,
  zip TEXT NOT NULL,
  status TEXT NOT NULL,
  active INTEGER NOT NULL
) STRICT;

-- One row once a whole export has been loaded: from then on, a licence that the list lacks is no licence.
CREATE TABLE license_list_complete (marked INTEGER PRIMARY KEY) STRICT;
`;
