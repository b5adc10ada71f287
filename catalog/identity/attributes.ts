import { CANNABINOID, plainText, type ItemFacts, type Trait } from '@eighth-mile/core';

/** What sets items of one name apart. */
export interface Attributes {
  /** Silence here means plain: whole flower, not infused, no CBD. It must be equal. */
  kind: string;
  /** What says that a vape's oil is not plain distillate: its name, or only the heading it is filed under. */
  oil?: 'named' | 'filed';
  /** Silence here means that the store didn't say. Only two different statements conflict. */
  stated: Partial<Record<'form' | 'extract' | 'cure' | 'ratio' | 'cannabinoids' | 'type' | 'strain', string>>;
}

export const RATIO = /(?<![\d.])\d{1,3}(?: ?: ?\d{1,3}){1,4}/g;
const CANNABINOIDS = new RegExp(`(?<![a-z])(?:${CANNABINOID})(?![a-z])`, 'g');

const NAMED_OIL = /\b(?:live|resin|rosin|llr|rso|feco)\b/;
const INFUSION = /\b(?:hash|kief|diamond)(?=s?[ -]infused)/;

const VAPE_FORMS: Trait[] = ['pod', 'disposable', 'cartridge'];
const EDIBLE_FORMS: Trait[] = ['gummy', 'capsule', 'tincture', 'drink', 'chocolate'];
const EXTRACTS: Trait[] = ['rosin', 'resin', 'rso'];
const STRAIN_TYPES: Trait[] = ['hybrid', 'indica', 'sativa'];

/** Stores write the parts in either order, and as shares or as mg: 2:1, 1:2 and 10:5 are one ratio. */
function ratioIn(name: string): string | undefined {
  const parts = name.match(RATIO)?.[0].split(':').map(Number).filter(Boolean);
  const least = Math.min(...(parts ?? []));
  return parts
    ?.sort((a, b) => a - b)
    .map((part) => Math.round((2 * part) / least) / 2)
    .join(':');
}

export function attributesOf(menuName: string, { category, grade, traits, cbdOnly }: ItemFacts): Attributes {
  const name = plainText(menuName);
  const first = (among: Trait[]): Trait | undefined => among.find((trait) => traits.includes(trait));
  const isOil = category === 'vape' || category === 'concentrate';
  const isDosed = category === 'edible' || category === 'topical';

  const ratio = ratioIn(name);
  const others = [...new Set(name.match(CANNABINOIDS))].filter((found) => !/^thca?$/.test(found)).sort();
  const isBlend = ratio !== undefined || others.length > 0 || /\bratio\b|\bc[1-9][\d.]+mg/.test(name);
  const isLive = traits.includes('live');
  const extract = first(EXTRACTS) ?? (isLive && category === 'vape' ? 'resin' : undefined);
  const kind = [
    grade,
    category === 'flower' && grade === 'shake' && traits.includes('infused') && 'infused',
    cbdOnly ? 'cbd' : isBlend && 'blend',
    (category === 'concentrate' || category === 'edible') && extract === 'rosin' && extract,
    category === 'vape' && /\bliquid diamonds?\b/.test(name) && 'diamond',
  ];
  return {
    kind: kind.filter(Boolean).join(' '),
    oil: category === 'vape' && (extract || isLive) ? (NAMED_OIL.test(name) ? 'named' : 'filed') : undefined,
    stated: {
      form: first(category === 'vape' ? VAPE_FORMS : category === 'edible' ? EDIBLE_FORMS : []),
      extract: /\bdistillate\b/.test(name) ? 'distillate' : (extract ?? INFUSION.exec(name)?.[0]),
      cure: !isOil ? undefined : isLive ? 'live' : /\bcured\b/.test(name) ? 'cured' : undefined,
      ratio,
      cannabinoids: others.join(' ') || undefined,
      // A strain's type is a matter of opinion, but an edible is made in each.
      type: isDosed ? first(STRAIN_TYPES) : undefined,
    },
  };
}

/** Within one product line, a heading that only one store files it under is no difference. */
export function attributesAgree(a: Attributes, b: Attributes, isOneLine = false): boolean {
  const theirs: Record<string, string | undefined> = b.stated;
  return (
    a.kind === b.kind &&
    (!a.oil === !b.oil || (isOneLine && (a.oil ?? b.oil) === 'filed')) &&
    Object.entries(a.stated).every(([name, value]) => (theirs[name] ?? value) === value)
  );
}
