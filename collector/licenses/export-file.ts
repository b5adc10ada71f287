import { foldText } from '@eighth-mile/core';
import { sellerNumbersIn, type License } from '../../catalog/licenses';
import { summarize, type Input } from '../files/input';
import { cellProblem, readTable } from '../files/table';

const COLUMNS = {
  required: ['Record Number', 'Address', 'Status'],
  optional: ['License Name', 'Licensee Name'],
} as const;

/** "450 Main Street, Suite 1, Ann Arbor MI 48104". An address in another form is kept whole, as the street. */
function splitAddress(address: string): Pick<License, 'street' | 'city' | 'zip'> {
  const place = /^(.+), ?([^,]+?),? (?:MI|Michigan),? (\d{5})(?:-?\d{4})?$/i.exec(address);
  const [, street = address, city = '', zip = ''] = place ?? [];
  return { street, city, zip };
}

/** The sellers of the state's adult-use export, each once. Throws for any other file, and for one with a bad row. */
export function readLicenseExport(input: Input): License[] {
  const { rows } = readTable(input, COLUMNS);
  const licenses = new Map<string, License>();
  const problems: string[] = [];

  for (const row of rows) {
    const { 'Record Number': record, Address: address, Status: status } = row.cells;
    const [number] = sellerNumbersIn(record);
    if (row.problem) problems.push(row.problem);
    else if (!record && status) problems.push(cellProblem(row, 'Record Number', ''));
    else if (number && !status) problems.push(cellProblem(row, 'Status', ''));
    // Where two rows for one licence disagree, the one that isn't active stands.
    else if (number && licenses.get(number)?.active !== false && !/prequalified/i.test(status)) {
      const name = row.cells['License Name'] || row.cells['Licensee Name'];
      const active = /^active\b/.test(foldText(status));
      licenses.set(number, { number, name, ...splitAddress(address), status, active });
    }
  }

  if (licenses.size === 0 && rows.some(({ cells }) => /^PC\W/i.test(cells['Record Number'])))
    throw new Error(`${input.name} is the medical export, so nothing changed. Download the adult-use one`);
  if (problems.length > 0) throw new Error(`${input.name}: ${summarize(problems)}`);
  if (licenses.size === 0) throw new Error(`${input.name}: no adult-use retailer or microbusiness is in it`);
  return [...licenses.values()];
}
