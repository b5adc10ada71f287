import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { cleanText, MAX_FILE_MB, readInput, readInputs } from './input';
import { MAX_ROWS, readTable, writeTable } from './table';
import { saved } from './testing/input';

const COLUMNS = { required: ['name', 'list_price'], optional: ['note'], prices: ['list_price'] };
const read = (text: string) => readTable(saved(text), COLUMNS).rows;
const problems = (text: string) => read(text).flatMap(({ problem }) => problem ?? []);

for (const [how, text] of Object.entries({
  plain: 'name,list_price\nFern,20\n',
  'other order and case': 'List Price,NAME\n20,Fern',
  semicolons: 'name;list_price\r\nFern;20\r\n',
  tabs: 'name\tlist_price\rFern\t20\r',
  'tabs and empty cells': 'shelf\tnote\tname\tlist_price\n\t\tFern\t20\n',
  'a BOM and quotes': '\ufeff"name","list_price"\n"Fern","20"\n',
  'a title with a stray quote': 'The "Monday list\n,,\n\nname,list_price\n\n,\nFern,20\n,\n',
  'spaces around cells': 'name , list_price\n "Fern",\u00a020 \n',
  'a comma ending each line': 'name,list_price,\nFern,20,\n',
  'a comma ending each row but the header': 'name,list_price\nFern,20,\n',
  'a column of its own': 'shelf,name,list_price\nB2,Fern,20\n',
  'the header again': 'name,list_price\nFern,20\nname,list_price\n',
})) {
  test(`reads a table with ${how}`, () => {
    assert.deepEqual(
      read(text).map(({ cells, problem }) => [cells, problem]),
      [[{ name: 'Fern', list_price: '20', note: '' }, null]],
    );
  });
}

test('a row is numbered by the line that it starts on', () => {
  const rows = read('Title\r\nname,list_price\r\n"Two\r\nlines",1\r\n\r\n12" pipe,2\r\n');
  assert.deepEqual(
    rows.map(({ line, cells }) => [line, cells.name]),
    [
      [3, 'Two lines'],
      [6, '12" pipe'],
    ],
  );
});

test('an unquoted thousands comma is reported, even where it pushes out only an empty cell', () => {
  assert.match(problems('name,list_price,note\nFern,20,\nRig,1,200.00,\n').join(), /^line 3: more cells/);
});

test('an unquoted comma in a name is reported, even where most rows have one', () => {
  const found = problems(
    'name,thc,list_price,note\nFern, Indica,22,30,\nMoss, Sativa,,,\nReed, Hybrid,,,\nRush,19,30,\n',
  );
  assert.deepEqual(
    found.map((problem) => problem.slice(0, 18)),
    ['line 2: more cells', 'line 3: more cells', 'line 4: more cells'],
  );
});

test('where rows leave off their last cells, what may be a thousands comma is reported', () => {
  for (const header of ['name,list_price,note', 'name,list_price,note,shelf'])
    assert.match(
      problems(`${header}\nFern,20\nRig,$1,200.00\n`).join(),
      /^line 3: a comma may have split a price/,
    );
  for (const sure of [
    'name,list_price,note,shelf\nFern,18,24\nOunce,90,120\nPromo,1.00,200\n',
    'name,list_price,note\nFern,20,\nPromo,1,200\n',
    'name;list_price;note;shelf\nPromo;1;200\n',
  ])
    assert.deepEqual(problems(sure), []);
});

test('an unclosed quote never lends one row the cells of another', () => {
  assert.deepEqual(problems('name,list_price\n"Fern,20\n"Moss",30\n'), [
    'line 2: a quotation mark is never closed',
  ]);
  assert.throws(() => read('name,list_price\nMoss,30\n"Fern,20\n'), /file: line 3: a quotation mark/);
});

test('a file that stops inside its last row is reported', () => {
  for (const rowsAbove of [0, 1, 2, 3, 20]) {
    const whole = `name,list_price,note\n${'A,10,\n'.repeat(rowsAbove)}`;
    assert.deepEqual(problems(`${whole}D,4`), [
      `line ${rowsAbove + 2}: the file ends in the middle of this row. If the row is whole, end it with a line break`,
    ]);
    assert.deepEqual(problems(`${whole}D,42\n`), []);
  }
  assert.deepEqual(problems('name,list_price,note\nA,10\nD,42'), []);
});

test('what is no such table is refused, with the cause', () => {
  assert.throws(() => read(' \n'), /the file is empty/);
  assert.throws(() => read('name;cost\nFern;1'), /the header lacks the column list_price/);
  assert.throws(() => read('<html></html>'), /no header row with the columns name, list_price/);
  assert.throws(() => read('name,list_price,List price\n'), /two columns are named list_price/);
  assert.throws(() => read(`name,list_price\n${','.repeat(50_001)}`), /line 2 is over the limit/);
  for (const bytes of [
    Buffer.from('name,list_price\nCrème,2', 'latin1'),
    Buffer.from('\uFEFFname\tlist_price\r\nFern\t2', 'utf16le'),
  ])
    assert.throws(() => readTable({ name: 'file', bytes }, COLUMNS), /not UTF-8/);
});

test('the limit on lines is exact', () => {
  const withRows = (count: number) => `name,list_price\n${'a,1\n'.repeat(count)}`;
  assert.equal(read(withRows(MAX_ROWS)).length, MAX_ROWS);
  assert.throws(() => read(withRows(MAX_ROWS + 1)), /over the limit of 50,000 lines/);
  assert.throws(() => read(withRows(MAX_ROWS * 2)), /over the limit of 50,000 lines/);
});

test('a file that is missing, a folder or too large is refused unread', (context) => {
  const folder = mkdtempSync(join(tmpdir(), 'input-'));
  context.after(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'large.csv');
  assert.throws(() => readInput(file), /no such file/);
  assert.throws(() => readInput(folder), /not a file/);
  writeFileSync(file, '');
  truncateSync(file, MAX_FILE_MB * 2 ** 20 + 1);
  assert.throws(() => readInput(file), /over the limit of 20 MB/);
  truncateSync(file, MAX_FILE_MB * 2 ** 20);
  assert.throws(() => readInputs(Array(6).fill(file)), /together are over the limit of 100 MB/);
});

test('a written table starts no cell with a formula, and reads back the same', () => {
  const pieces = fc.constantFrom(
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ',',
    ';',
    '\t',
    '\n',
    ' ',
    'A1',
    'é',
    '\u001b',
  );
  const anyText = fc.string({ unit: pieces, maxLength: 6 });
  fc.assert(
    fc.property(anyText, anyText, (name, note) => {
      const written = writeTable(['name', 'list_price', 'note'], [{ name, list_price: -2, note }]);
      assert.doesNotMatch(written, /\n"?[=+\-@]|,-2,"?[=+\-@]/);
      assert.deepEqual(
        read(written).map(({ cells, problem }) => [cells, problem]),
        [[{ name: cleanText(name), list_price: '-2', note: cleanText(note) }, null]],
      );
    }),
    { seed: 8, numRuns: 500 },
  );
});
