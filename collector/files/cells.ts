import { z } from 'zod';

const MAX_CELL_LENGTH = 500;
const MAX_LINK_LENGTH = 2000;
const tooLong = (limit: number): string => `is over ${limit} characters long`;

export const cell = z.string().max(MAX_CELL_LENGTH, tooLong(MAX_CELL_LENGTH));
export const filledCell = cell.min(1);
export const optionalCell = cell.transform((text) => text || null);
export const linkCell = z.string().max(MAX_LINK_LENGTH, tooLong(MAX_LINK_LENGTH));

/** A cell that `read` turns into a value, or into undefined if it can't. */
export function cellAs<T>(read: (text: string) => T | undefined, fault: string): z.ZodType<T, string> {
  return cell.transform((text, context) => {
    const value = read(text);
    if (value !== undefined) return value;
    context.addIssue(fault);
    return z.NEVER;
  });
}
