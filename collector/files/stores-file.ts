import { isInMichigan, isWebLink, lookUpZip } from '@eighth-mile/core';
import { z } from 'zod';
import { licenseNumberOf } from '../../catalog/licenses';
import { PROVIDERS, STORE_ID_PATTERN, type StoreRecord } from '../../catalog/store-record';
import { cell, cellAs, filledCell, linkCell, SCIENTIFIC, withoutPointZero } from './cells';
import { formatHours, parseHours } from './hours-cell';
import { summarize, type Input } from './input';
import { readPhone } from './phone';
import { cellProblem, parseRow, readTable, writeTable, type Row } from './table';

const REQUIRED = ['id', 'name', 'license_no', 'address', 'city', 'zip', 'lat', 'lng', 'menu_url'] as const;
const OPTIONAL = ['phone', 'hours', 'tax_included', 'provider', 'menu_id', 'api_url'] as const;
type Column = (typeof REQUIRED | typeof OPTIONAL)[number];

const NOT_A_LINK = 'is not an address that starts with http:// or https://';

function readDegrees(text: string): number | undefined {
  const plain = text.replace('−', '-').replace(',', '.');
  return /^[+-]?\d{1,3}(\.\d+)?$/.test(plain) || SCIENTIFIC.test(plain) ? Number(plain) : undefined;
}

function readYesOrNo(text: string): boolean | undefined {
  if (/^(yes|y|true|1)$/i.test(text)) return true;
  return /^(no|n|false|0|)$/i.test(text) ? false : undefined;
}

const degrees = cellAs(readDegrees, 'is not a number of degrees, such as 42.3314 or -83.0458');

const storeRow = z.object({
  id: cell.regex(
    STORE_ID_PATTERN,
    'is not an id: use up to 80 letters, digits, dots, hyphens and underscores',
  ),
  name: filledCell,
  license_no: filledCell
    .transform((text) => licenseNumberOf({ licenseNo: text.toUpperCase() }))
    .refine((license) => !/^PC\W?\d/.test(license), 'is a medical licence, not an adult-use one'),
  address: filledCell,
  city: filledCell,
  zip: cellAs((text) => lookUpZip(withoutPointZero(text)).found?.zip, 'is not a Michigan ZIP'),
  lat: degrees,
  lng: degrees,
  menu_url: linkCell.refine(isWebLink, NOT_A_LINK),
  phone: cellAs((text) => (text ? readPhone(text) : null), 'is not a ten-digit phone number'),
  hours: cellAs(
    (text) => parseHours(text) ?? undefined,
    'is not hours such as "Mon-Thu 10:00-23:00; Fri-Sat 10am-2am", with each day named once',
  ),
  tax_included: cellAs(readYesOrNo, 'is neither yes nor no'),
  provider: cellAs(
    (text) => (text ? PROVIDERS.find((name) => name === text.toLowerCase()) : null),
    `is not one of ${PROVIDERS.join(', ')}`,
  ),
  menu_id: cell.regex(/^(\w[\w.-]*)?$/, "is not a provider's id or slug").transform(withoutPointZero),
  api_url: linkCell.refine((text) => !text || isWebLink(text), NOT_A_LINK),
});

function cellsOf(store: Partial<StoreRecord>): Record<Column, string | number | null | undefined> {
  return {
    id: store.id,
    name: store.name,
    license_no: store.licenseNo,
    address: store.address,
    city: store.city,
    zip: store.zip,
    lat: store.lat,
    lng: store.lng,
    menu_url: store.menuUrl,
    phone: store.phone,
    hours: formatHours(store.hours ?? []),
    tax_included: store.taxIncluded ? 'yes' : '',
    provider: store.provider,
    menu_id: store.menuId,
    api_url: store.apiUrl,
  };
}

function readStore(row: Row<Column>): StoreRecord | string {
  const parsed = parseRow(row, storeRow);
  if ('problem' in parsed) return parsed.problem;
  const { license_no, menu_url, tax_included, menu_id, api_url, ...same } = parsed.value;
  if (!isInMichigan(same)) {
    return `line ${row.line}, columns lat and lng: ${same.lat}, ${same.lng} is not in Michigan`;
  }
  const needed = same.provider === 'csv' ? 'api_url' : 'menu_id';
  if (same.provider && !row.cells[needed]) {
    return `line ${row.line}, column ${needed}: is empty, and provider ${same.provider} needs it`;
  }
  return {
    ...same,
    licenseNo: license_no,
    menuUrl: menu_url,
    taxIncluded: tax_included,
    menuId: menu_id || null,
    apiUrl: api_url || null,
  };
}

/**
 * Gives every store of the file, or throws. A store among `known` keeps what it has for the columns that the
 * file lacks, and no other store may take its licence until it is removed.
 */
export function readStoresFile(
  input: Input,
  known: readonly (StoreRecord & { removed?: boolean })[] = [],
): StoreRecord[] {
  const { columns, rows } = readTable<Column>(input, { required: REQUIRED, optional: OPTIONAL });
  if (rows.length === 0) throw new Error(`${input.name}: no stores under the header`);

  const knownById = new Map(known.map((store) => [store.id, store]));
  const idsInFile = new Set(rows.map(({ cells }) => cells.id));
  const others = known.filter(({ id, removed }) => !removed && !idsInFile.has(id));
  const holders = new Map(others.map(({ licenseNo, id }) => [licenseNo, id]));
  const lines = new Map<string, number>();
  const stores: StoreRecord[] = [];
  const problems: string[] = [];

  for (const row of rows) {
    const before = cellsOf(knownById.get(row.cells.id) ?? {});
    for (const column of OPTIONAL) {
      if (!columns.includes(column)) row.cells[column] = String(before[column] ?? '');
    }
    const store = readStore(row);
    if (typeof store === 'string') {
      problems.push(store);
    } else if (lines.has(store.id)) {
      problems.push(cellProblem(row, 'id', `is also on line ${lines.get(store.id)}`));
    } else if (holders.has(store.licenseNo)) {
      problems.push(cellProblem(row, 'license_no', `is already store ${holders.get(store.licenseNo)}`));
    } else {
      lines.set(store.id, row.line);
      holders.set(store.licenseNo, store.id);
      stores.push(store);
    }
  }
  if (problems.length > 0) throw new Error(`${input.name}: ${summarize(problems)}`);
  return stores;
}

/** What a store lacks is left empty, for the operator to fill in. */
export function writeStoresFile(stores: readonly Partial<StoreRecord>[]): string {
  return writeTable([...REQUIRED, ...OPTIONAL], stores.map(cellsOf));
}
