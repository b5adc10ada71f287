import type { Cents } from './money';
import type { Schedule, Terms } from './offers';

/** What a menu says about an item, in its own words. */
export interface ItemText {
  name: string;
  brand: string | null;
  category: string;
  subcategory: string | null;
  strain: string | null;
  /** "Indica", "Sativa dominant" and the like, where the menu has a field for it. */
  strainType: string | null;
  sizeLabel: string | null;
  /** THC per package, where the menu has a field for it. */
  thcMg: number | null;
}

/** An offer in the store's words, with whatever the provider also states as data. */
export interface MenuOffer {
  text: string;
  terms?: Terms;
  schedule?: Partial<Schedule>;
  /** The provider marks it as not for everyone: members, first visits or a minimum spend. */
  conditional?: boolean;
}

/** One size of one item that any adult can buy. */
export interface MenuItem extends ItemText {
  itemId: string;
  /** Without one, the size label tells an item's sizes apart. */
  variantId: string | null;
  priceCents: Cents;
  /** The price before a markdown. */
  originalPriceCents: Cents | null;
  url: string | null;
  offers: MenuOffer[];
}

/** The one shape that every provider's reader ends in. */
export interface Menu {
  items: MenuItem[];
  /** The store's own offers, each covering what its words name. */
  offers: MenuOffer[];
  /** Only a complete menu retires the listings that it lacks. */
  complete: boolean;
  /** The menu itself says that its prices include tax. Its prices are left as stated. */
  taxIncluded: boolean;
}
