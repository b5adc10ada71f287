import { AMOUNT_PATTERN, COUNT_PATTERN, SIZE_WORD_PATTERN } from './amounts';
import { MOST_READ } from './wording';

const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'gi');

const ENTITIES: Record<string, string> = { '&#39;': "'", '&amp;': '&', '&quot;': '"' };

const NOISE = anyOf(
  // Potency: "THC: 24.5%", "TC 25%", "T32.04%", "T95.4mg", "T413".
  String.raw`(?:\b(?:thca?|cbd|tac|tc|t):? ?)?(?<![\d.])\d{1,3}(?:\.\d{1,3})? ?%(?: ?(?:thca?|tac)\b)?`,
  String.raw`\b[tc]\d{1,4}(?:\.\d{1,2})?mg\b|\bt\d{3,4}\b`,
  // Prices, batch numbers and notices.
  String.raw`\$\d{1,4}(?:\.\d\d)?|#?\b(?:0\d{3,}|\d{5,})\b|\bwarning:.*|\((?:rec|med|au|adult.use|1 ?pk|single)\)|[™®©\ufe0f*]`,
  // Strain types as initials.
  String.raw`\((?:[ishc]|[ish][-/]?[ish]|hyb|ind|sat)(?:\)|$)`,
);
const SIZES = anyOf(
  String.raw`(?:\bthc:? ?(?=\d))?(?<![a-z])${AMOUNT_PATTERN}(?!['’]s)(?: ?(?:each|ea|total)\b)?(?: ?disp\b)?`,
  SIZE_WORD_PATTERN,
);
const THC_DOSE = /(?<=\dmg) ?thc\b/gi;
const OTHER_CANNABINOID = /cb[dngc]|thcv/i;
const COUNTS = anyOf(COUNT_PATTERN);
const SEPARATORS = /[|•·~;_\n]|\s[-–—/:l]+(?=\s|$)|[-–—:,]\s|(?<=^|\))-|-(?=\(|$)|[()[\]{}]/;
const STRAY = /^[\s.,:+&/–—-]+|(?:[\s,:+&/–—-]|\s\.)+$/g;
const TRAILING_INITIALS = /(?:(?:^|\s)[ISHC])+$/;
const STRAIN_TYPE_ONLY = /^(?:(?:indica|sativa|hybrid|dominant|dom)[ /-]?)+$/i;
const FORM_ONLY =
  /^(?:flower|pre.?rolls?|vape|cart(?:ridge)?|gummies|edibles?|beverage|chocolate|concentrate|topical|tincture)$/i;
const ACRONYM = /^(?:OG|GMO|RSO|AIO|MAC|AK|LA|BHO|THCA|XL|[^AEIOUY]+)$/;

function withoutShouting(name: string): string {
  if (/[a-z]/.test(name)) return name;
  return name.replace(/[A-Z][A-Z']+/g, (word) =>
    ACRONYM.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** A card shows the brand on a line of its own. */
function withoutBrand(parts: string[], brand: string | null): string[] {
  if (!brand) return parts;
  const lower = brand.toLowerCase();
  const rest = parts.filter((part) => part.toLowerCase() !== lower);
  return rest.some((part) => !FORM_ONLY.test(part)) ? rest : parts;
}

/** A name without potency figures, codes or separators. Its sizes stay only if the card has no size to show. */
export function cardName(menuName: string, brand: string | null, hasSize: boolean): string {
  const raw = menuName
    .slice(0, MOST_READ)
    .replace(/&(?:#39|amp|quot);/g, (entity) => ENTITIES[entity] ?? entity);
  let text = withoutShouting(raw).replace(NOISE, ' ');
  if (hasSize)
    text = (OTHER_CANNABINOID.test(text) ? text : text.replace(THC_DOSE, '')).replace(
      SIZES,
      (size, times?: string) => (times ? ` ${times}pk ` : ' '),
    );
  let pack = '';
  text = text.replace(COUNTS, (_, before?: string, after?: string) => {
    const count = Number(before ?? after);
    if (count > 1) pack = `${count}-pack`;
    return ' ';
  });

  const parts = text
    .split(SEPARATORS)
    .map((part) => part.replace(/\s+/g, ' ').replace(STRAY, '').replace(TRAILING_INITIALS, ''))
    .filter((part) => part && !STRAIN_TYPE_ONLY.test(part));
  const [first = '', ...rest] = withoutBrand(parts, brand);
  // "Gummies | Sour Apple" reads better as "Sour Apple Gummies".
  const others = rest.join(' ');
  const ordered = !FORM_ONLY.test(first)
    ? [first, others]
    : others.toLowerCase().includes(first.toLowerCase())
      ? [others]
      : [others, first];
  const name = ordered.filter(Boolean).join(' ');
  return name ? `${name} ${pack}`.trimEnd() : raw.trim();
}
