import type { RankedEntries } from './ranked-entries';
import { postingOf } from './slots';

/** Postings that number entries within their store, best first, beside their merits. */
interface Run {
  postings: Int32Array;
  merits: Float64Array;
}

/** Ties keep their order. A sort that calls back for each pair takes several times as long. */
function mergeRuns(a: Run, b: Run): Run {
  const length = a.merits.length + b.merits.length;
  const [postings, merits] = [new Int32Array(length), new Float64Array(length)];
  for (let at = 0, inA = 0, inB = 0; at < length; at++) {
    const fromA =
      inB === b.merits.length || (inA < a.merits.length && (a.merits[inA] ?? 0) <= (b.merits[inB] ?? 0));
    merits[at] = (fromA ? a.merits[inA] : b.merits[inB]) ?? 0;
    postings[at] = (fromA ? a.postings[inA++] : b.postings[inB++]) ?? 0;
  }
  return { postings, merits };
}

/** The entries of the stores from slot `from` up to `to`. */
export function byMerit(stores: readonly RankedEntries[], from = 0, to = stores.length): Run {
  const middle = (from + to) >> 1;
  if (middle > from) return mergeRuns(byMerit(stores, from, middle), byMerit(stores, middle, to));
  const merits = stores[from]?.merits ?? new Float64Array(0);
  return { postings: new Int32Array(merits.length).map((_, own) => postingOf(own, from)), merits };
}
