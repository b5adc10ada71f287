import { readFileSync, statSync } from 'node:fs';
import { stripVTControlCharacters } from 'node:util';

export const MAX_FILE_MB = 20;
const MAX_TOGETHER_MB = 100;
const MAX_QUOTED_LENGTH = 60;

/** A file or a reply, with the name that messages call it by. */
export interface Input {
  name: string;
  bytes: Buffer;
}

function megabytesOf(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${path}: no such file`);
  if (!stats.isFile()) throw new Error(`${path}: not a file`);
  return stats.size / 2 ** 20;
}

export function readInput(path: string): Input {
  if (megabytesOf(path) > MAX_FILE_MB) throw new Error(`${path}: over the limit of ${MAX_FILE_MB} MB`);
  return { name: path, bytes: readFileSync(path) };
}

/** The files of one menu. */
export function readInputs(paths: readonly string[]): Input[] {
  if (paths.reduce((sum, path) => sum + megabytesOf(path), 0) > MAX_TOGETHER_MB && paths.length > 1) {
    throw new Error(`The files together are over the limit of ${MAX_TOGETHER_MB} MB`);
  }
  return paths.map(readInput);
}

export function textOf({ name, bytes }: Input): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${name}: not UTF-8 text. From a spreadsheet, save it as "CSV UTF-8"`);
  }
}

/** One trimmed line, with nothing that could steer a terminal or reverse the text around it. */
export function cleanText(text: string): string {
  if (!/[^ -~]| {2}/.test(text)) return text.trim();
  return stripVTControlCharacters(text)
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** Outside text as a message shows it. */
export function quoted(text: string): string {
  const line = cleanText(text);
  return `"${line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line}"`;
}

/** The first few of many problems, on one line. */
export function summarize(problems: readonly string[], shown = 3): string {
  const more = problems.length - shown;
  return problems.slice(0, shown).join('; ') + (more > 0 ? `; and ${more} more` : '');
}
