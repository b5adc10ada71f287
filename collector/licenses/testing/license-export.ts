import type { Input } from '../../files/input';

export interface ExportRow {
  number: string;
  name?: string;
  address?: string;
  status?: string;
}

export const retailer = (serial: number) => `AU-R-${String(serial).padStart(6, '0')}`;

export function retailers(first: number, last: number, status = 'Active'): ExportRow[] {
  return Array.from({ length: last - first + 1 }, (_, at) => ({ number: retailer(first + at), status }));
}

/** A file laid out as the state's is, with a comma at the end of each line. */
export function exportOf(rows: ExportRow[]): Input {
  const lines = rows.map(
    ({
      number,
      name = 'Riverfront Remedies',
      address = '1 Example ST, Detroit MI 48226',
      status = 'Active',
    }) => `"${number}","Marihuana Retailer - License","${name}","${address}","01/31/2020","${status}",,,`,
  );
  const header =
    '"Record Number","Record Type","License Name","Address","Expiration Date","Status","Notes","Disciplinary Action",';
  return { name: 'list.csv', bytes: Buffer.from([header, ...lines, ''].join('\n')) };
}
