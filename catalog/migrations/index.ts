import { IDENTITY_SCHEMA } from '../identity/schema';
import { CATALOG_SCHEMA } from './001-catalog';
import { COLLECTION_SCHEMA } from './002-collection';

/** A database's `user_version` counts how many of these it has had. A released one is never edited. */
export const MIGRATIONS: readonly string[] = [CATALOG_SCHEMA + IDENTITY_SCHEMA, COLLECTION_SCHEMA];
