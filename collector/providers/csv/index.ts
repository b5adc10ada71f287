import { foldText, type MenuOffer } from '@eighth-mile/core';
import { z } from 'zod';
import {
  cell,
  cellAs,
  filledCell,
  linkCell,
  optionalCell,
  SCIENTIFIC,
  withoutPointZero,
} from '../../files/cells';
import type { Input } from '../../files/input';
import { readPrice } from '../../files/price-cell';
import { parseRow, readTable } from '../../files/table';
import type { MenuProvider, MenuReading } from '../provider';
import { toReading, type Candidate } from '../reading';

const COLUMNS = {
  required: ['name', 'category', 'price'],
  optional: ['item_id', 'brand', 'subcategory', 'strain', 'size', 'original_price', 'url', 'deal'],
  prices: ['price', 'original_price'],
} as const;

/** What a spreadsheet makes of a bare "1/8". */
const DATE = /^(\d\d?-jan|jan-\d\d?|\d\d?\/\d\d?\/\d{2,4}|\d{4}-\d\d-\d\d)$/i;

/** The same however an editor has restyled the quotes and dashes, so that the item keeps its history. */
const idFromName = (brand: string | null, name: string): string =>
  foldText(`${brand ?? ''}|${name}`)
    .replace(/[–—]/g, '-')
    .replace(/[“”]/g, '"');

const price = cellAs(readPrice, 'is not a price such as 20, $19.99 or 1,200.00');
const offerRow = z.object({ deal: filledCell });

const itemRow = z
  .object({
    name: filledCell,
    category: cell,
    price,
    item_id: cell.refine(
      (id) => !SCIENTIFIC.test(id.replace(',', '.')),
      'is an id that a spreadsheet has rounded',
    ),
    brand: optionalCell,
    subcategory: optionalCell,
    strain: optionalCell,
    size: optionalCell.refine(
      (size) => !DATE.test(size ?? ''),
      'is a size that a spreadsheet has made a date. Write a fraction with its unit, as in 1/8 oz',
    ),
    original_price: price,
    url: linkCell,
    deal: cell,
  })
  .transform(({ item_id, size, price, original_price, url, deal, ...text }): Candidate => ({
    ...text,
    itemId: withoutPointZero(item_id) || idFromName(text.brand, text.name),
    variantId: null,
    strainType: null,
    sizeLabel: size,
    thcMg: null,
    priceCents: price,
    originalPriceCents: original_price,
    url,
    offers: deal ? [{ text: deal }] : [],
  }));

const listingKey = ({ itemId, sizeLabel }: Candidate): string =>
  `${itemId}\n${sizeLabel?.toLowerCase().replaceAll(' ', '') ?? ''}`;

const isSameListing = (a: Candidate, b: Candidate): boolean =>
  a.priceCents === b.priceCents && foldText(a.name + a.category) === foldText(b.name + b.category);

function readMenuFiles(inputs: readonly Input[]): MenuReading {
  const listings = new Map<string, { candidate: Candidate; line: number }>();
  const unpriced: Candidate[] = [];
  const offers: MenuOffer[] = [];
  const problems: string[] = [];

  for (const input of inputs) {
    const report = (problem: string): void => void problems.push(`${input.name}: ${problem}`);
    for (const row of readTable(input, COLUMNS).rows) {
      const { deal, ...others } = row.cells;
      if (deal && !Object.values(others).some(Boolean)) {
        const parsed = parseRow(row, offerRow);
        if ('problem' in parsed) report(parsed.problem);
        else offers.push({ text: deal });
        continue;
      }
      const parsed = parseRow(row, itemRow);
      if ('problem' in parsed) {
        report(parsed.problem);
        continue;
      }
      const candidate = parsed.value;
      const first = listings.get(listingKey(candidate));
      if (!candidate.priceCents) {
        unpriced.push(candidate);
      } else if (!first) {
        listings.set(listingKey(candidate), { candidate, line: row.line });
      } else if (isSameListing(first.candidate, candidate)) {
        // A row written again is how a file gives one item a second deal.
        if (!first.candidate.offers.some(({ text }) => text === deal))
          first.candidate.offers.push(...candidate.offers);
      } else {
        report(
          `line ${row.line}, column item_id: the same item and size as line ${first.line}, yet it differs. Give each its own item_id`,
        );
      }
    }
  }
  const candidates = [...listings.values()].map(({ candidate }) => candidate).concat(unpriced);
  return toReading({ candidates, offers, problems });
}

/** A store's own feed: the menu file, at an address. */
export const csv: MenuProvider = {
  async readMenu({ apiUrl }, request) {
    if (!apiUrl) throw new Error('the store has no api_url');
    return readMenuFiles([{ name: 'feed', bytes: await request({ url: apiUrl }) }]);
  },
  readSaved: readMenuFiles,
};
