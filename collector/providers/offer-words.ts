import { isSingleItem, readOffer } from '@eighth-mile/core';

/** Whether the words alone make it a multi-buy or a buy-and-get, which never sets an item's price. */
export function isQuantityOffer(text: string): boolean {
  const { type, terms } = readOffer({ text }, 0);
  return terms ? !isSingleItem(terms) : type === 'multibuy' || type === 'bogo';
}
