import type { Category, Grade } from '../model';
import type { Trait } from './facts';
import type { Wording } from './wording';

interface Sign {
  trait: Trait;
  /** Counts in any item's name, so that asking for a word finds every name that has it. */
  word: RegExp;
  /** Counts only in these categories. */
  also?: readonly [categories: readonly Category[], words: RegExp];
}

const GRADES: Sign[] = [
  {
    trait: 'shake',
    word: /(?<!milk |hand.)\b(?:shakes?|trim|grind|pre.?ground)\b/,
    also: [['flower'], /\b(?:ground|grinds|grnd|milled|shredded|sugar leaf|ready.to.roll|trimmings)\b/],
  },
  {
    trait: 'smalls',
    word: /(?<!biggie )\b(?:small[sz]|popcorn)\b/,
    also: [['flower'], /\b(?:small|minis?|littles|(?:lil|little|baby|tiny|b)[ -](?:bud|nug)[sz]?)\b/],
  },
];

const INFUSION: Sign = {
  trait: 'infused',
  word: /(?<!non.?)\binfused\b/,
  also: [
    ['flower', 'preroll'],
    /\b(?:(?:moon|sun) ?rocks?|snow ?balls?(?= flower)|(?:hash|rosin) ?(?:holes?|rolls?)|(?:with|w\/|\+) ?[\d.g ]{0,5}(?:live )?(?:r[eo]sin|hash|kief)|live r[eo]sin|bubble hash|liquid diamonds?|(?:diamond|thca)[ -](?:coated|dusted))\b/,
  ],
};

const PREPACK: Sign = { trait: 'prepack', word: /\bpre.?pack/ };

const VAPE_FORMS: Sign[] = [
  {
    trait: 'disposable',
    word: /\b(?:disposables?|dispos?|disp|aio|all.in.(?:one|1))\b/,
    also: [['vape'], /\b(?:rechargeable|ready.to.use|rtu)\b/],
  },
  { trait: 'cartridge', word: /\b(?:cart(?:ridge)?s?|510)\b/ },
  { trait: 'pod', word: /pods?\b/ },
];

const EDIBLE_FORMS: Sign[] = [
  {
    trait: 'gummy',
    word: /\bgumm(?:y|i|ie)[sz]?\b/,
    also: [['edible'], /\b(?:jellies|(?:fruit|soft) chews?|gumdrops?)\b/],
  },
  { trait: 'chocolate', word: /\bchocolates?\b/ },
  { trait: 'capsule', word: /\b(?:capsules?|softgels?|tablets?|pills?)\b/, also: [['edible'], /\bcaps\b/] },
  { trait: 'tincture', word: /\btinctures?\b/ },
  {
    trait: 'drink',
    word: /\b(?:drinks?|beverages?)\b/,
    also: [['edible'], /\b(?:seltzers?|shooters?)\b/],
  },
];
/** Flavours as often as forms: Root Beer Soda Gummies. */
const DRINK_HINT = /\b(?:soda|sparkling|tea|water|tonic|shot|(?:fl |1[26] ?)oz)\b/;

const EXTRACTS: Sign[] = [
  { trait: 'resin', word: /\b(?:resin|llr)\b/ },
  { trait: 'rosin', word: /\brosin\b/ },
  { trait: 'rso', word: /\b(?:rso|feco|rick simpson)\b/ },
  { trait: 'live', word: /\b(?:live|llr)\b/ },
];

const STRAIN_TYPES: Sign[] = [
  { trait: 'indica', word: /\bindica\b|\((?:i|ind|i.?h|h.i)\)|(?<= )i(?= ?\(|$)/ },
  { trait: 'sativa', word: /\bsativa\b|\((?:s|sat|s.?h|h.s)\)|(?<= )s(?= ?\(|$)/ },
  { trait: 'hybrid', word: /\bhybrid\b|\((?:h|hyb|[is].?h|h.[is])\)|(?<= )h(?= ?\(|$)/ },
];

const RATIO = /\d ?(?::|to) ?\d|\bratio\b|\bbalanced?\b/;
const NO_THC = /\bthc.free\b|\b(?:no|zero|non|0 ?mg|0%).?thc\b/;
const BESIDE_THC = /\b(?:thc|indica|sativa|hybrid)\b|(?:with|w\/|\+) ?cbd|\bt\d/;

function signsIn(signs: readonly Sign[], text: string, category: Category): Trait[] {
  const traits: Trait[] = [];
  if (!text) return traits;
  for (const { trait, word, also } of signs) {
    if (word.test(text) || (also?.[0].includes(category) && also[1].test(text))) traits.push(trait);
  }
  return traits;
}

/** Hemp and CBD goods with no THC to speak of. A blend names THC, a ratio or a second dose. */
export function isCbdOnly(
  { name, brand, category, subcategory, inName, thcMg }: Wording,
  kind: Category,
): boolean {
  if (kind === 'other') return false;
  const isFiledSo = /^(?:cbd|hemp)\b/.test(category);
  const isHemp = /\bhemp\b(?! (?:wrap|paper|blunt|cone))/.test(name);
  if (!isFiledSo && !isHemp && !`${name} ${brand} ${subcategory}`.includes('cbd')) return false;
  if (NO_THC.test(name)) return true;
  if (isFiledSo) return !/\bthc\b/.test(name);
  const doses = inName.filter(({ unit }) => unit === 'mg');
  if (thcMg !== null && !doses.some(({ value }) => value === thcMg)) return false;
  if (doses.some(({ of }) => of === 'other') && doses.some(({ of }) => of !== 'other')) return false;
  if (RATIO.test(name) || RATIO.test(subcategory)) return false;
  return kind === 'flower' ? !/\bthc\b/.test(name) : !BESIDE_THC.test(name);
}

export function traitsOf(wording: Wording, category: Category, grams: number | null): Trait[] {
  const { name, subcategory, strainType } = wording;
  const filed = `${subcategory} ${wording.category}`;
  // Stores file carelessly, so a heading speaks only where the name is silent.
  const read = (signs: readonly Sign[], fallback = filed): Trait[] => {
    const named = signsIn(signs, name, category);
    return named.length > 0 ? named : signsIn(signs, fallback, category);
  };
  const isVape = category === 'vape';
  const isEdible = category === 'edible';
  const vapeForms = read(VAPE_FORMS, isVape ? filed : '');
  const edibleForms = read(EDIBLE_FORMS, isEdible ? filed : '');
  const extracts = read(EXTRACTS, subcategory);
  const traits = [
    ...read(GRADES, category === 'flower' ? filed : ''),
    ...read([INFUSION], isEdible ? '' : filed),
    ...read([PREPACK]),
    ...vapeForms,
    ...edibleForms,
    ...extracts,
    ...read(STRAIN_TYPES, `${strainType} ${filed}`),
  ];
  // A donut is a heavy joint with a core of rosin, but a light one is a strain's name.
  const isDonut = category === 'preroll' && /\bdonuts?\b/.test(name) && (grams ?? 0) > 1 && !wording.count;
  if (isDonut && !traits.includes('infused')) traits.push('infused');
  if (isEdible && edibleForms.length === 0 && DRINK_HINT.test(name)) traits.push('drink');
  if (`${name} ${wording.brand} ${filed}`.includes('cbd')) traits.push('cbd');
  return traits;
}

/** Infused shake is shake first: that is what its card must say. */
export function gradeOf(traits: readonly Trait[], category: Category): Grade | null {
  if (category === 'preroll') return traits.includes('infused') ? 'infused' : null;
  if (category !== 'flower') return null;
  return (['shake', 'infused', 'smalls'] as const).find((grade) => traits.includes(grade)) ?? 'whole';
}
