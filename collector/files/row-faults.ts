import type { Cents } from '@eighth-mile/core';
import { cleanText, quoted } from './input';
import { readPrice } from './price-cell';

type Cells = readonly string[];

interface Layout {
  /** Empty for a column without a name. */
  header: Cells;
  delimiter: string;
  pricePlaces: readonly number[];
  endsInNewline: boolean;
}

const THOUSAND_DOLLARS: Cents = 100_000;

function commonestWidth(rows: readonly Cells[]): number | undefined {
  const counts = new Map<number, number>();
  for (const { length } of rows) counts.set(length, (counts.get(length) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0];
}

/** What the row's prices would be if an unquoted comma had split them, as in 19,99 and 1,200.00. */
function rejoinedPrices(cells: Cells, { pricePlaces, delimiter }: Layout): Cents[] {
  return pricePlaces
    .flatMap((at) => readPrice(cleanText(`${cells[at] ?? ''}${delimiter}${cells[at + 1] ?? ''}`)) ?? [])
    .filter((price) => price < 10 * THOUSAND_DOLLARS);
}

/** Some programs end every row with a spare delimiter. Only a row that can't hold a split price shows that. */
function greatestWidth(rows: readonly Cells[], layout: Layout): number {
  const { length } = layout.header;
  const sure = (cells: Cells): boolean => rejoinedPrices(cells, layout).length === 0;
  const full = rows.filter((cells) => cells.length >= length).sort((a, b) => a.length - b.length);
  return full.find(sure)?.length ?? length;
}

/** For each row, why its cells can't be trusted to lie under their columns, or null if they can. */
export function rowFaults(rows: readonly Cells[], layout: Layout): (string | null)[] {
  const { header, delimiter, endsInNewline } = layout;
  const namedWidth = header.findLastIndex(Boolean) + 1;
  const usualWidth = commonestWidth(endsInNewline ? rows : rows.slice(0, -1)) ?? namedWidth;
  const mostCells = greatestWidth(rows, layout);

  return rows.map((cells) => {
    if (cells.some((cell) => cell.startsWith('"') && cell.includes('\n'))) {
      return 'a quotation mark is never closed';
    }
    // An unquoted comma shifts every cell after it, even where the one pushed out is empty.
    if (cells.length > mostCells || cells.slice(namedWidth).some(cleanText)) {
      return `more cells than the header has. Put quotation marks around a cell that holds ${quoted(delimiter === '\t' ? 'tab' : delimiter)}`;
    }
    if (cells === rows.at(-1) && !endsInNewline && cells.length < usualWidth) {
      return 'the file ends in the middle of this row. If the row is whole, end it with a line break';
    }
    // Where rows leave off their empty last cells, their widths can't show a split.
    const isRagged = Math.min(cells.length, usualWidth) < namedWidth;
    if (isRagged && rejoinedPrices(cells, layout).some((price) => price >= THOUSAND_DOLLARS)) {
      return 'a comma may have split a price. Write 1200 for twelve hundred dollars, and 1.00 for one';
    }
    return null;
  });
}
