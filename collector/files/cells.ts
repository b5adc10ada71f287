import { z } from 'zod';

const MAX_CELL_LENGTH = 500;
const MAX_LINK_LENGTH = 2000;
const tooLong = (limit: number): string => `is over ${limit} characters long`;

export const cell = z.string().max(MAX_CELL_LENGTH, tooLong(MAX_CELL_LENGTH));
export const filledCell = cell.min(1);
export const optionalCell = cell.transform((text) => text || null);
export const linkCell = z.string().max(MAX_LINK_LENGTH, tooLong(MAX_LINK_LENGTH));

/** A spreadsheet's scientific format, such as 1.85E+01. */
export const SCIENTIFIC = /^-?\d\.\d+E[+-]\d\d$/i;

/** Data tools write the whole numbers of a column with gaps as 48226.0. */
export const withoutPointZero = (text: string): string => text.replace(/^(\d+)\.0$/, '$1');

/** A cell that `read` turns into a value, or into undefined if it can't. */
export function cellAs<T>(read: (text: string) => T | undefined, fault: string): z.ZodType<T, string> {
  return cell.transform((text, context) => {
    const value = read(text);
    if (value !== undefined) return value;
    context.addIssue(fault);
    return z.NEVER;
  });
}
