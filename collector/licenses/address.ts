import { foldText } from '@eighth-mile/core';

export interface Address {
  street: string;
  city: string;
  zip: string;
}

/** Where a part is empty, the address doesn't state it. */
export interface AddressParts {
  house: string;
  road: string;
  direction: string;
  /** Street, avenue and the like. */
  kind: string;
  unit: string;
  city: string;
  zip: string;
}

const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen';
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth';
const numbered = (words: string): [string, string][] =>
  words.split(' ').map((word, at) => [word, String(at + 1)]);

const SHORT_FORMS = new Map([
  ...numbered(CARDINALS),
  ...numbered(ORDINALS),
  ...Object.entries({ north: 'n', south: 's', east: 'e', west: 'w', saint: 'st', mount: 'mt' }),
  ...Object.entries({ northeast: 'ne', northwest: 'nw', southeast: 'se', southwest: 'sw' }),
  ...Object.entries({ street: 'st', road: 'rd', avenue: 'ave', av: 'ave', boulevard: 'blvd', drive: 'dr' }),
  ...Object.entries({ highway: 'hwy', parkway: 'pkwy', lane: 'ln', court: 'ct', place: 'pl', trail: 'trl' }),
]);
const DIRECTION = /^([ns][ew]?|[ew])$/;
const KIND = /^(st|rd|ave|blvd|dr|hwy|pkwy|ln|ct|pl|trl)$/;
const UNIT = /(?:\b(?:suites?|ste|units?|apt|bldg|building|floor)\b|#)(.*)$/;

/** "8th", "Eight" and "8" are one word, and "US-12" and "US12" the same two. */
function addressWords(text: string): string[] {
  const words = text.replace(/(?<=\d)(st|nd|rd|th)\b/g, '').match(/[a-z]+|\d+/g) ?? [];
  return words.map((word) => SHORT_FORMS.get(word) ?? word);
}

export function partsOf({ street, city, zip }: Address): AddressParts {
  const line = foldText(street);
  const [front = ''] = line.replace(UNIT, '').split(',');
  const [, house = '', rest = ''] = /^\s*([a-z]?\d+)(.*)$/.exec(front) ?? [];
  const words = addressWords(rest);
  const named = words.filter((word) => !DIRECTION.test(word) && !KIND.test(word));
  return {
    house,
    // "North Ave" has no name but these words.
    road: (named.length > 0 ? named : words).join(''),
    direction: words.filter((word) => DIRECTION.test(word)).join(''),
    kind: words.findLast((word) => KIND.test(word)) ?? '',
    unit: addressWords(UNIT.exec(line)?.[1]?.split(',')[0] ?? '').join(''),
    city: addressWords(foldText(city)).join(''),
    zip: zip.slice(0, 5),
  };
}

/** The same house on the same road in the same ZIP or town, with nothing that both state at odds. */
export function isSamePlace(a: AddressParts, b: AddressParts): boolean {
  const agree = (part: keyof AddressParts): boolean => a[part] !== '' && a[part] === b[part];
  const differ = (part: keyof AddressParts): boolean => a[part] !== '' && b[part] !== '' && !agree(part);
  return (
    agree('house') &&
    agree('road') &&
    (agree('zip') || agree('city')) &&
    !(differ('direction') || differ('kind') || differ('unit'))
  );
}
