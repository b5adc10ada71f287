import type { Category } from '../model';
import { FLOWER_GRAMS } from './size-text';
import type { Wording } from './wording';

type Signs = readonly (readonly [Category, RegExp])[];

/** A menu's own headings. The first that fits wins, so "Vape Accessories" is gear and "Flower Pre-Rolls" no flower. */
const HEADINGS: Signs = [
  [
    'other',
    /accessor|\bgear|apparel|merch|batter(?:y|ies)|push button|paraphernalia|glass|papers|device|\bseed|clone|cultivation|\bpets?\b/,
  ],
  ['preroll', /pre.?roll|joint|blunt(?! wrap)/],
  ['topical', /topical|transdermal|lotion|balm|salve|patch/],
  ['vape', /vap[eo]|\bcart|disposable|\bpods?\b|all.in.one/],
  [
    'edible',
    /edible|ingest|gumm|chocolate|cand(?:y|ies)|drink|beverage|tincture|\boral|capsule|sublingual|baked/,
  ],
  ['concentrate', /concentrate|extract|\bwax|\bdab|r[eo]sin|\bhash|shatter|\brso|kief|solventless/],
  ['flower', /flower|\bbuds?\b|\bdeli\b|pre.?pack|shake|smalls|indica|sativa|hybrid/],
];

/** Words in a name that say what the thing is, whatever it is filed under. */
const FORMS: Signs = [
  ['preroll', /\bpre.?rolls?\b|\b(?:hash|rosin) ?holes?\b/],
  ['vape', /\b(?:carts?|cartridges?|vapes?|disposables?|aio|all.in.one|pods?|pen)\b/],
  [
    'edible',
    /\b(?:gumm(?:y|ies)|chocolates?|tinctures?|capsules?|seltzer|beverage|chews?|lozenges?|edibles?)\b/,
  ],
  [
    'topical',
    /\b(?:topical|transdermal|salve|balm|lotion|lubricant|bath (?:bomb|soak|salt)s?|(?:body|massage) (?:oil|butter))\b/,
  ],
  ['concentrate', /\b(?:syringe|dablicator|applicator|shatter|badder|budder|wax|concentrate)\b/],
  ['flower', /\b(?:flower|buds|moon ?rocks?)\b/],
];

const ROLLED = /\b(?:joints?|blunts?|infused donut)\b/;

/** Words that are also strains and flavours. They count only where the menu gives no heading that we know. */
const HINTS: Signs = [
  ['preroll', ROLLED],
  ['topical', /\b(?:cream|patch(?:es)?|roll.on|rub|gel)\b/],
  ['concentrate', /\b(?:r[eo]sin|rso|hash|kief|diamonds|distillate|crumble|sauce)\b/],
  ['edible', /\b(?:cookies?|brownies?|candy|mints|drops|drink|water|soda|tea|syrup|honey|oil|softgels?)\b/],
  ['flower', /\b(?:deli|pre.?pack|shake|smalls|trim)\b/],
];

const HARDWARE =
  /(?<!(?:with|w\/|\+|&|and|free|includes) ?)\b(?:batter(?:y|ies)|charger|voltage|\d+ ?mah|lighter|grinder|rolling (?:papers?|tray)|empty|t.shirt|hoodie|box mod|dab (?:tool|mat|rig)|(?:quartz|\d+ ?mm) banger|carb cap|nectar collector)\b/;
const GEAR =
  /\b(?:papers|wraps?|cones|tips|tray|pipe|bong|rig|torch|hat|shirt|kit|device|vaporizer|seeds|clones?)\b/;
const FOR_PETS = /\b(?:pets?|(?:dog|cat) (?:treats?|chews?)|cat.?nip)\b/;

const HEAVIEST_VAPE = 4;
const LIGHTEST_FLOWER_BAG = 3;

const firstSign = (signs: Signs, text: string): Category | undefined =>
  text ? signs.find(([, sign]) => sign.test(text))?.[0] : undefined;

function filedUnder({ category, subcategory }: Wording): Category | undefined {
  const heading = firstSign(HEADINGS, category);
  if (heading === 'other') return heading;
  const subheading = firstSign(HEADINGS, subcategory);
  if (subheading === 'other' && !/batter(?:y|ies)|push button|accessor/.test(subcategory))
    return heading ?? subheading;
  const isFiner =
    subheading === 'other' ||
    subheading === 'preroll' ||
    subheading === 'topical' ||
    (heading === 'concentrate' && (subheading === 'vape' || subcategory.includes('infused flower')));
  return isFiner ? subheading : (heading ?? subheading);
}

/** Whether an item filed under one category can be of another, going by its weight: Tiger Balm 3.5g is flower. */
function canBe(form: Category, filed: Category, grams: number | undefined, wording: Wording): boolean {
  const hasDose = wording.inName.some(({ unit }) => unit === 'mg');
  switch (form) {
    case 'preroll':
      return filed !== 'edible' && filed !== 'topical';
    case 'vape':
      return (
        filed === 'concentrate' ||
        (filed !== 'topical' &&
          isWithin(grams, 0.3, filed === 'flower' ? 2 : HEAVIEST_VAPE) &&
          /cartridge|vape|disposable/.test(wording.name))
      );
    case 'edible':
      return (
        filed !== 'topical' && filed !== 'vape' && hasDose && !wording.inName.some(({ unit }) => unit === 'g')
      );
    case 'topical':
      return filed === 'edible' || grams === undefined || hasDose || wording.name.includes('topical');
    case 'concentrate':
      return (
        filed !== 'flower' &&
        filed !== 'preroll' &&
        /syringe|dablicator|applicator/.test(wording.name) &&
        isWithin(grams, 0.5, 1)
      );
    default:
      return filed === 'concentrate' && /moon ?rock|infused (?:flower|buds)/.test(wording.name);
  }
}

const isWithin = (grams: number | undefined, least: number, most: number): boolean =>
  grams !== undefined && grams >= least && grams <= most;

/** Under a heading that we don't know, such as "Top Shelf", the name and the size decide. */
function unfiled({ name, category, inName, count }: Wording, grams: number | undefined): Category {
  const form = firstSign(FORMS, name);
  const named = form ?? firstSign(HINTS, name);
  const isFlowerBag = grams !== undefined && FLOWER_GRAMS.includes(grams) && !category.includes('cbd');
  if (isFlowerBag && !form && named !== 'concentrate' && named !== 'preroll') return 'flower';
  if (named === 'edible' || named === 'topical') return named;
  // What a store files as "other" or "CBD" needs a weight to be anything that is smoked.
  if (grams === undefined && /other|misc|cbd/.test(category)) return 'other';
  if (named) return named;
  if (grams !== undefined) return count ? 'preroll' : 'other';
  return inName.some(({ unit }) => unit === 'mg') ? 'edible' : 'other';
}

export function categoryOf(wording: Wording): Category {
  const { name, inName, inLabel } = wording;
  const filed = filedUnder(wording);
  if (filed === 'other') return filed;

  const gramsInName = inName.find(({ unit }) => unit === 'g')?.value;
  const grams = gramsInName ?? inLabel.find(({ unit }) => unit === 'g')?.value;
  if (inName.every(({ value }) => value === 0)) {
    if (HARDWARE.test(name) && !(filed === 'flower' && grams !== undefined)) return 'other';
    if (grams === undefined && filed !== 'edible' && filed !== 'topical' && GEAR.test(name)) return 'other';
  }
  if (filed !== 'flower' && filed !== 'preroll' && filed !== 'vape' && FOR_PETS.test(name)) return 'other';
  if (filed === undefined) return unfiled(wording, grams);

  const forms = FORMS.filter(([, sign]) => sign.test(name)).map(([form]) => form);
  if (filed === 'flower') {
    const isRolled =
      ROLLED.test(name) && (wording.count !== null || isWithin(gramsInName, 0, LIGHTEST_FLOWER_BAG));
    if (isRolled || forms.includes('preroll')) return 'preroll';
  }
  if (forms.includes(filed)) return filed;
  return forms.find((form) => canBe(form, filed, grams, wording)) ?? filed;
}
