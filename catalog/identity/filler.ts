import { CANNABINOID, type Category, type ItemFacts } from '@eighth-mile/core';

// These match words as `wordsOf` gives them: lower case, singular, one space apart.
const ANYWHERE = `indica, sativa, hybrid, dominant, dom, leaning, high thc, t \\d+\\.\\d+, ${CANNABINOID}, cannabi,
  marijuana, flower(?! bomb| power), infused, single, each, ea, pack, pk, pre ?pack(?:ed|aged)?, packaged,
  rec, recreational, adult use, new, sale, clearance, otd, premium, top shelf, strain specific, strain,
  sery, collection, line, edition, mixed(?=$| bud), flavored, by, with, w, in`;
const EXTRACT = `live, cured, resin, rosin, llr, rso, feco, distillate, disty, solventless, full spectrum, bho`;

const BY_CATEGORY: Record<Category, string> = {
  flower: `whole, deli(?: style)?, bulk, jar(?:red)?, bag(?:ged)?, budz?, nugz?, tier(?: \\d)?, (?:half|quarter)$`,
  preroll: `pre ?roll(?:ed)?, pr, joint, mini, shorty, multi ?pack, (?:bubble )?hash(?= infused), ${EXTRACT}`,
  vape: `vape, vaporizer, vapor, cart(?:ridge)?, 510(?: thread)?, disposable, dispo, disp, aio, all in (?:one|1), pod,
    pen, bar, device, rechargeable, oil, ${EXTRACT}`,
  edible: `edible, gummy, gummi, gummiez, chew, jelly, capsule, softgel, tablet, tincture, drink, beverage,
    seltzer, can, piece, enhanced, ratio, ${EXTRACT}`,
  concentrate: `concentrate, extract, dab, jar, bucket, baller, ${EXTRACT}`,
  topical: `topical, ratio`,
  other: `accessory`,
};

const patternOf = (list: string): RegExp =>
  new RegExp(`\\b(?:${`${list}, ${ANYWHERE}`.split(/,\s+/).join('|')})\\b`);

const PATTERNS = Object.fromEntries(
  Object.entries(BY_CATEGORY).map(([category, list]) => [category, patternOf(list)]),
) as Record<Category, RegExp>;
/** "Chocolate" is a flavour on gummies, and says nothing on a chocolate. */
const ON_CHOCOLATE = patternOf(`chocolate, bar, square, ${BY_CATEGORY.edible}`);

/** On whole flower these are part of a strain: "Strawberry Shake". */
const ON_LESSER_FLOWER = patternOf(
  `smallz?, popcorn, mini, lil, little(?= bud| nug|$), shake, trim, (?:pre ?)?ground, grind, grnd, ${BY_CATEGORY.flower}`,
);

/** Words that stores add or leave out at will. What they state is compared as attributes. */
export function fillerOf({ category, grade }: ItemFacts, form: string | undefined): RegExp {
  if (grade === 'smalls' || grade === 'shake') return ON_LESSER_FLOWER;
  return form === 'chocolate' ? ON_CHOCOLATE : PATTERNS[category];
}
