import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import type { ZodType } from 'zod';
import { cleanText, quoted, textOf, type Input } from './input';
import { rowFaults } from './row-faults';

export const MAX_ROWS = 50_000;
const MAX_LINES_ABOVE_HEADER = 50;
const MAX_LINE_LENGTH = 50_000;
const DELIMITERS = [',', ';', '\t'];

/** Column names match whatever their case, spaces and punctuation. */
interface Columns<C extends string> {
  required: readonly C[];
  optional?: readonly C[];
  /** Those of them that hold a price, which an unquoted comma may have split. */
  prices?: readonly C[];
}

export interface Row<C extends string> {
  line: number;
  /** Trimmed, and empty for a column that the file lacks. */
  cells: Record<C, string>;
  /** Set when the cells can't be trusted to lie under their columns. It names the line. */
  problem: string | null;
}

interface Table<C extends string> {
  /** The asked-for columns that the file has. */
  columns: C[];
  rows: Row<C>[];
}

interface Line {
  line: number;
  cells: string[];
}

const spelled = (limit: number): string => limit.toLocaleString('en-US');
const keyOf = (column: string): string => column.toLowerCase().replace(/[^a-z0-9]/g, '');

function findHeader(name: string, lines: string[], required: readonly string[]) {
  let missing = required;
  for (const [index, line] of lines.slice(0, MAX_LINES_ABOVE_HEADER + 1).entries()) {
    for (const delimiter of DELIMITERS) {
      const keys = line.split(delimiter).map(keyOf);
      const lacking = required.filter((column) => !keys.includes(keyOf(column)));
      if (lacking.length === 0) return { index, delimiter };
      if (lacking.length < missing.length) missing = lacking;
    }
  }
  throw new Error(
    missing === required
      ? `${name}: no header row with the columns ${required.join(', ')}`
      : `${name}: the header lacks the column${missing.length > 1 ? 's' : ''} ${missing.join(', ')}`,
  );
}

function splitLines(name: string, text: string, delimiter: string, linesAbove: number): Line[] {
  const found: Line[] = [];
  let line = linesAbove + 1;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: string[], info) => {
        if (cells.some((cell) => cell.trim())) found.push({ line, cells });
        line = linesAbove + info.lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`${name}: line ${line}: a quotation mark is never closed`, { cause: error });
  }
  return found;
}

/** A spreadsheet runs a cell that begins with one of these, unless an apostrophe comes first. */
const FORMULA_START = /^'*[=+\-@]/;
const guardFormula = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text);
const unguardFormula = (text: string): string => (FORMULA_START.test(text) ? text.replace(/^'/, '') : text);

/** Reads CSV as people save it. Throws one line, naming the file, if it is no such table at all. */
export function readTable<C extends string>(
  input: Input,
  { required, optional = [], prices = [] }: Columns<C>,
): Table<C> {
  const { name } = input;
  const lines = textOf(input).split(/\r{0,2}\n|\r/, MAX_ROWS + MAX_LINES_ABOVE_HEADER + 3);
  if (lines.every((line) => !line.trim())) throw new Error(`${name}: the file is empty`);
  const longLine = lines.findIndex((line) => line.length > MAX_LINE_LENGTH) + 1;
  if (longLine)
    throw new Error(
      `${name}: not CSV, or line ${longLine} is over the limit of ${spelled(MAX_LINE_LENGTH)} characters`,
    );
  const { index, delimiter } = findHeader(name, lines, required);
  const endsInNewline = lines.at(-1) === '';
  if (lines.length - index - Number(endsInNewline) > MAX_ROWS + 1) {
    throw new Error(`${name}: over the limit of ${spelled(MAX_ROWS)} lines`);
  }
  const [header, ...body] = splitLines(name, lines.slice(index).join('\n'), delimiter, index);
  const keys = header?.cells.map(keyOf) ?? [];
  const places = [...required, ...optional].map((column) => [column, keys.indexOf(keyOf(column))] as const);
  for (const [column, place] of places) {
    if (place !== keys.lastIndexOf(keyOf(column)))
      throw new Error(`${name}: two columns are named ${column}`);
  }

  const repeatsHeader = ({ cells }: Line): boolean => keys.every((key, at) => keyOf(cells[at] ?? '') === key);
  const rows = body.filter((row) => !repeatsHeader(row));
  const pricePlaces = places.flatMap(([column, at]) => (at >= 0 && prices.includes(column) ? at : []));
  const faults = rowFaults(
    rows.map(({ cells }) => cells),
    { header: keys, delimiter, pricePlaces, endsInNewline },
  );

  return {
    columns: places.filter(([, place]) => place >= 0).map(([column]) => column),
    rows: rows.map((row, number) => {
      const fault = faults[number];
      const cells = places.map(([column, at]) => [column, unguardFormula(cleanText(row.cells[at] ?? ''))]);
      return {
        line: row.line,
        cells: Object.fromEntries(cells) as Record<C, string>,
        problem: fault ? `line ${row.line}: ${fault}` : null,
      };
    }),
  };
}

/** "line 4, column price: "abc" is not a price" */
export function cellProblem<C extends string>(row: Row<C>, column: C, fault: string): string {
  const cell = row.cells[column];
  return `line ${row.line}, column ${column}: ${cell ? `${quoted(cell)} ${fault}` : 'is empty'}`;
}

/** The schema's messages are to follow the cell's text, as "is not a price" does. */
export function parseRow<C extends string, T>(
  row: Row<C>,
  schema: ZodType<T>,
): { value: T } | { problem: string } {
  if (row.problem) return { problem: row.problem };
  const result = schema.safeParse(row.cells);
  if (result.success) return { value: result.data };
  const [issue] = result.error.issues;
  return { problem: cellProblem(row, issue?.path[0] as C, issue?.message ?? 'is not valid') };
}

/** CSV that a spreadsheet opens without running any of it, and that `readTable` reads back the same. */
export function writeTable<C extends string>(
  columns: readonly C[],
  rows: readonly Partial<Record<C, string | number | null>>[],
): string {
  const cellsOf = (row: (typeof rows)[number]) =>
    columns.map((column) => {
      const cell = row[column];
      return typeof cell === 'string' ? guardFormula(cleanText(cell)) : cell;
    });
  // Semicolons are quoted too, since a spreadsheet may split on them and find a formula after one.
  return stringify([columns, ...rows.map(cellsOf)], { quoted_match: ';' });
}
