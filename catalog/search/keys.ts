import { MARKS, type Marks } from '@eighth-mile/core';

/** The key of what no listing has. */
const UNKNOWN = MARKS.length;

/** A mark's key is the number of its bit. */
export function addKeysOfMarks(marks: Marks, keys: number[]): number[] {
  for (let left = marks; left !== 0; left &= left - 1) keys.push(31 - Math.clz32(left & -left));
  return keys;
}

/** A number for each mark, word and size in the market. */
export class Keys {
  readonly words = new Map<string, number>();
  readonly sizes = new Map<string, number>();
  count = UNKNOWN + 1;

  add(kind: 'words' | 'sizes', text: string): number {
    let key = this[kind].get(text);
    if (key === undefined) this[kind].set(text, (key = this.count++));
    return key;
  }

  find(kind: 'words' | 'sizes', text: string): number {
    return this[kind].get(text) ?? UNKNOWN;
  }
}
