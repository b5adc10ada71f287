const SLOT_BITS = 5;
/** More would make a search a little quicker, and a change to one store dearer. */
export const STORES_PER_SEGMENT = 1 << SLOT_BITS;

/** An entry's number with its store's slot in the low bits, so that a store out of reach costs no further read. */
export type Posting = number;
export const slotOf = (posting: Posting): number => posting & (STORES_PER_SEGMENT - 1);
export const numberOf = (posting: Posting): number => posting >> SLOT_BITS;
export const postingOf = (number: number, slot: number): Posting => (number << SLOT_BITS) | slot;
