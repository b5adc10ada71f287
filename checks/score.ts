/** How many of some labelled cases come out right. */
export interface Score {
  name: string;
  right: number;
  total: number;
  /** One line for each case that came out wrong. */
  misses: string[];
}
