/** Lower case, with no accents, apostrophes or trade marks. */
export function foldText(text: string): string {
  return text
    .replace(/[™®]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’`´]/g, '')
    .toLowerCase();
}

/** One spelling for a word and its plural: "cookies" and "cookie", "gummies" and "gummy". Not for display. */
export function stem(word: string): string {
  if (word.length < 4) return word;
  return word.replace(/(?<!s)s$/, '').replace(/ie$/, 'y');
}

/** The words by which a menu's text and a shopper's text are compared. */
export function wordsOf(text: string): string[] {
  return (foldText(text).match(/[a-z]+|\d+(?:\.\d+)?/g) ?? []).map(stem);
}

/** Whether at most `edits` insertions, deletions, changes or swaps of neighbours turn `a` into `b`. */
export function isWithinEdits(a: string, b: string, edits: number): boolean {
  if (Math.abs(a.length - b.length) > edits) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (at === a.length || at === b.length) return true;
  if (edits === 0) return false;
  const rest = (skipA: number, skipB: number): boolean =>
    isWithinEdits(a.slice(at + skipA), b.slice(at + skipB), edits - 1);
  return rest(1, 1) || rest(1, 0) || rest(0, 1) || (a[at] === b[at + 1] && a[at + 1] === b[at] && rest(2, 2));
}
