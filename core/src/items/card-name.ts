import { AMOUNT_PATTERN, COUNT_PATTERN, SIZE_WORD_PATTERN } from './amounts';
import { MOST_READ, plainText, type Wording } from './wording';

const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'gi');

const ENTITIES: Record<string, string> = { '&#39;': "'", '&amp;': '&', '&quot;': '"' };

const NOISE = anyOf(
  // Potency: "THC: 24.5%", "TC 25%", "T32.04%", "T95.4mg", "T413".
  String.raw`(?:\b(?:thca?|cbd|tac|tc|t):? ?)?(?<![\d.])\d{1,3}(?:\.\d{1,3})? ?%(?: ?(?:thca?|tac)\b)?`,
  String.raw`\b(?:t|c|cb[dng])\d{1,4}(?:\.\d{1,2})?mg\b|\bt\d{3,4}\b`,
  // Prices, batch numbers and notices.
  String.raw`\$\d{1,4}(?:\.\d\d)?(?: dollars?\b)?|#?\b(?:0\d{2,}|\d{5,})\b(?<![,.]\d+)|\bwarning:.*|\((?:rec|med|au|adult.use|1 ?pk|single)\)|[™®©*]|\ufe0f`,
  // Strain types as initials.
  String.raw`\((?:[ishc]|[ish][-/]?[ish]|hyb|ind|sat)(?:\)|$)`,
);
const SIZES = anyOf(
  String.raw`(?:\bthc:? ?(?=\d))?(?<![a-z])${AMOUNT_PATTERN}(?!['’]s)(?: ?(?:each|ea|total|disp)\b)?`,
  SIZE_WORD_PATTERN,
);
const THC_DOSE = /(?<=\dmg) ?thc\b(?![:/])/gi;
const OTHER_CANNABINOID = /cb[dngc]|thcv/i;
const COUNTS = anyOf(COUNT_PATTERN);
const SEPARATORS = /[|•·~;_\n()[\]{}]|\s[-–—/:l]+(?=\s|$)|[-–—:,]\s/;
const STRAY = /^(?:[\s,:+&/–—-]|\.(?!\d))+|(?:[\s,:+&/–—-]|\s\.)+$/g;
const TRAILING_INITIALS = /(?:^|\s(?=[ISH]))[ISHC](?: [ISHC])*$/;
const STRAIN_TYPE_ONLY = /^(?:(?:indica|sativa|hybrid|dominant|dom)[ /-]?)+$/i;
const FORM_ONLY =
  /^(?:(?:(?:whole )?flower|pre.?rolls?|vape|cart(?:ridge)?|disposable|aio|gummies|edibles?|beverage|chocolate|concentrate|topical|tincture) ?)+$/i;
/** "Cartridge-Pink Mango", but not "Pre-Roll" or "Do-Si-Dos". */
const HYPHEN_BETWEEN_WORDS = /(?<=[a-z]{4})-(?=[A-Z][a-z]{2})/g;
/** What a shopper would call the thing, where a name that is only a strain or a flavour leaves it to the subcategory. */
const FORM =
  /\b(?:(?:live |cured )?(?:r[eo]sin )?(?:shatter|badder|budder|wax|sugar|crumble|sauce|diamonds|kief|hash|cart(?:ridge)?|disposable|all.in.one|pod)|(?:live |cured )?r[eo]sin|gumm(?:y|ie)|chocolate|brownie|mint|lozenge|tincture|capsule|syrup|drink|lotion|balm|salve|patch(?:e)?|batter(?:y|ie)|paper|cone|wrap|grinder|lighter|pipe|bong|tray|deli)s?\b/;
const OTHER_FORM =
  /vap[eo]|pod|\bpen\b|\baio\b|\bbar\b|cookie|candy|chew|jellies|taffy|seltzer|soda|beverage|\brso\b|cream|oil\b/;
const ACRONYM = /^(?:OG|GMO|RSO|AIO|MAC|AK|LA|BHO|THCA|[^AEIOUY]+)$/;

const decoded = (menuName: string): string =>
  menuName.slice(0, MOST_READ).replace(/&(?:#39|amp|quot);/g, (entity) => ENTITIES[entity] ?? entity);

function withoutShouting(name: string): string {
  if (/[a-z:/+]/.test(name) || !/[A-Z]{5}|[A-Z] [A-Z]/.test(name)) return name;
  return name.replace(/[A-Z][A-Z']+/g, (word) =>
    ACRONYM.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

function takeApart(name: string, dropSizes: boolean): { parts: string[]; count: number } {
  let count = 0;
  const cut = (_: string, before?: string, after?: string): string => {
    count ||= Number(before ?? after ?? 0);
    return '|';
  };
  let text = name.replace(NOISE, '|');
  if (dropSizes) {
    if (!OTHER_CANNABINOID.test(text)) text = text.replace(THC_DOSE, '');
    text = text.replace(SIZES, (size, before?: string, _figure?: string, _unit?: string, after?: string) =>
      cut(size, before, after),
    );
  }
  const parts = text
    .replace(COUNTS, cut)
    .split(SEPARATORS)
    .map((part) => part.replace(/\s+/g, ' ').replace(STRAY, '').replace(TRAILING_INITIALS, ''))
    .filter(Boolean);
  return { parts, count };
}

/** The stretches of a menu's name between its separators, sizes, potency figures and codes. */
export const nameParts = (menuName: string): string[] => takeApart(decoded(menuName), true).parts;

/** A card shows the brand on a line of its own. */
function withoutBrand(parts: string[], brand: string): string[] {
  const rest = brand ? parts.filter((part) => plainText(part) !== brand) : parts;
  return rest.some((part) => !FORM_ONLY.test(part)) ? rest : parts;
}

/** "Gummies | Sour Apple" reads better as "Sour Apple Gummies". */
function inSpokenOrder([first = '', ...rest]: string[]): string {
  const others = rest.join(' ');
  if (!FORM_ONLY.test(first)) return `${first} ${others}`.trim();
  return others.toLowerCase().includes(first.toLowerCase()) ? others : `${others} ${first}`.trim();
}

function missingForm({ name, subcategory }: Wording): string {
  const form = FORM.exec(subcategory)?.[0];
  if (!form || FORM.test(name) || OTHER_FORM.test(name)) return '';
  const singular =
    form === 'gummies' || form === 'diamonds'
      ? form
      : form.replace(/ies$/, 'y').replace(/(?<=ch)es$|(?<!paper|cone|wrap|mint|capsule|lozenge)s$/, '');
  return singular.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** A name without potency figures, codes or separators. Its sizes stay only if the card has no size to show. */
export function cardName(menuName: string, wording: Wording, hasSize: boolean): string {
  const { parts, count } = takeApart(decoded(menuName).replace(HYPHEN_BETWEEN_WORDS, '|'), hasSize);
  const spoken = parts.filter((part) => !STRAIN_TYPE_ONLY.test(part)).map(withoutShouting);
  const name = inSpokenOrder(withoutBrand(spoken, wording.brand)) || decoded(menuName).trim();
  return [
    count > 1 ? name.replace(/ pack$/i, '') : name,
    missingForm(wording),
    count > 1 && spoken.length > 0 && `${count}-pack`,
  ]
    .filter(Boolean)
    .join(' ');
}
