import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { coveredBy, isForSize } from './coverage';
import { readOffer } from './read-offer';
import { candidate } from './testing/candidate';

const MENU = Object.entries({
  eighth: 'Oak Hill|Blue Dream Prepack 3.5g|Flower|20',
  deli: 'Oak Hill|Kush Deli 3.5g|Flower|12',
  ounce: 'Oak Hill|Kush Smalls 28g|Flower|70',
  joint: 'Oak Hill|Kush Pre-Roll 1g|Pre-Rolls|5',
  pack: 'Oak Hill|Kush Pre-Roll 5 Pack 2.5g|Pre-Rolls|20',
  infused: 'Flower Child|Haze Infused Pre-Roll 1g|Pre-Rolls|10',
  cart: 'Lock & Key Labs|Blue Dream Cartridge 1g|Vapes|15',
  disposable: 'Lock & Key Labs|Haze Disposable 3g|Vapes|30',
  rosin: 'Lock & Key Labs|Haze Live Rosin 1g|Concentrates|40',
  battery: 'Lock & Key Labs|510 Battery|Accessories|10',
  gummy: 'HoneyBear|Peach Gummies 200mg|Edibles|6',
  ratio: 'HoneyBear|Plum 1:1 Gummies 200mg|Edibles|8|7',
}).map(([id, listing]) => ({ id, ...candidate(listing) }));
const CANNABIS = 'eighth deli ounce joint pack infused cart disposable rosin gummy ratio';

const read = (text: string) => readOffer({ text }, Date.UTC(2026, 9, 31));

function itCovers(cases: Record<string, string>) {
  for (const [text, ids] of Object.entries(cases)) {
    it(`"${text}" covers ${ids || 'nothing'}`, () => {
      const offer = read(text);
      assert.notEqual(offer.terms, null);
      assert.equal(
        coveredBy(offer, MENU)
          .map(({ id }) => id)
          .join(' '),
        ids,
      );
    });
  }
}

describe('brands, goods and sizes', () => {
  itCovers({
    '20% off storewide': CANNABIS,
    'Early Bird 10% off 8-10am': CANNABIS,
    '20% off accessories': 'battery',
    'Lock and Key - 20% off': 'cart disposable rosin',
    '20% off Lock & Key Labs rosin & carts': 'cart rosin',
    '20% off Flower Child': 'infused',
    'Honey Bear BOGO': 'gummy ratio',
    'B2G1 Oak Hill & Flower Child 1g pre-rolls': 'joint infused',
    '20% off Oak Hill 5-pack .5g prerolls': 'pack',
    '20% off all eighths': 'eighth deli',
    '20% off Blue Dream': 'eighth cart',
    'Dab Day Tuesday: 15% off all concentrates and vapes': 'cart disposable rosin',
    'Wax Wednesday 25% off concentrates': 'rosin',
    'HoneyBear Wednesday: 20% off everything': 'gummy ratio',
    'Vape Sale: 20% off everything': 'cart disposable',
    'BOGO full priced edibles': 'gummy',
  });
});

describe('exclusions', () => {
  itCovers({
    '30% off Oak Hill (excl. deli & smalls)': 'eighth joint pack',
    '15% off all pre-rolls except Flower Child': 'joint pack',
    'HoneyBear gummies (non ratio) 3 for $15': 'gummy',
    '30% off Oak Hill, excludes ounces': 'eighth deli joint pack',
    '30% off Oak Hill (excludes reserve flower)': 'joint pack',
    '30% off Oak Hill (excludes reserve)': '',
    '30% off Oak Hill, deli excluded': '',
    '30% off storewide, some exclusions apply': '',
  });
});

describe('what is not guessed', () => {
  itCovers({
    '25% off': '',
    '25% off select flower': '',
    '25% off Nobody edibles & vapes': '',
    '25% off Dream': '',
    '25% off top shelf flower': '',
    'Nobody Sale: 25% off all products': '',
    '$10 eighths': '',
    'BOGO Nobody Grape Ape & Blue Dream': '',
    'Flower Child 5 for $10': '',
    'Eighths $12 or 3/$30': 'deli',
    '3/$33 Lock & Key Labs vapes': 'cart',
  });
});

it('keeps an offer on one weight off the strain’s other weights', () => {
  const fitting = (text: string) =>
    MENU.slice(0, 4)
      .filter(({ facts }) => isForSize(read(text), facts))
      .map(({ id }) => id)
      .join(' ');
  assert.equal(fitting('$15 eighths'), 'eighth deli joint');
  assert.equal(fitting('20% off, excludes 14g'), 'eighth deli ounce joint');
});
