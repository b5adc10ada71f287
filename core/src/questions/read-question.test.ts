import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { MAX_QUESTION_LENGTH } from '../api';
import { readItem } from '../items';
import { listingWords } from '../market';
import { wordsOf } from '../words';
import { describeParsed, readQuestion, toParsed } from '.';
import { checkQuestions, CONTEXT, QUESTION_FILES } from './testing/labelled';

function read(text: string) {
  const question = readQuestion(text, CONTEXT);
  assert.ok(question, text);
  return question;
}

describe('readQuestion', () => {
  for (const file of QUESTION_FILES) {
    it(`reads ${file}`, () => {
      const { total, misses } = checkQuestions(file);
      assert.ok(total >= 100);
      assert.deepEqual(misses, []);
    });
  }

  it('finds a listing by its name, though the name has a word for a trait or a category', () => {
    const strains = [
      'Chocolate Thai',
      'Gummy Buns',
      'Hash Burger',
      'Strawberry Shake',
      'Popcorn Kush',
      'Live Wire',
    ];
    const others = [
      'Wax Lips',
      'Bud Light Haze',
      'Mountain Grind',
      'Rosin Runtz',
      'Pen Pal',
      'Paper Planes',
      'Fast Times',
    ];
    for (const name of [...strains, ...others]) {
      for (const category of ['Flower', 'Pre-Rolls', 'Vapes']) {
        const text = {
          name,
          category,
          sizeLabel: '1g',
          brand: null,
          subcategory: null,
          strain: null,
          strainType: null,
          thcMg: null,
        };
        const facts = readItem(text);
        const words = listingWords(text, facts);
        const question = readQuestion(name, { stores: [], hasWord: (word) => words.includes(word) });
        assert.equal(question?.category, null, name);
        assert.ok(
          question.traits.every((trait) => facts.traits.includes(trait)),
          name,
        );
        assert.ok(
          question.words.every((word) => words.includes(word)),
          name,
        );
      }
    }
  });

  it('drops what is said of the shopper or the occasion, and keeps a name that it does not know', () => {
    for (const [text, words] of Object.entries({
      'my girlfriend wants gummies': '',
      'pre rolls for a party': '',
      'eighth near the airport': '',
      'carts that won’t clog': '',
      'eighth that tastes good': '',
      'insanely cheap joints': '',
      'blue dream for my birthday': 'blue dream',
      'looking for a flurbo cart': 'flurbo',
      'price for the flurbo': 'flurbo',
      'carts by flurbo': 'flurbo',
      'an eighth of my flurbo': 'flurbo',
      'i want my usual blue dream, an eighth': 'blue dream',
      'pods for my flurbo': 'flurbo',
      'woody eighth': 'woody',
    })) {
      assert.equal(read(text).words.join(' '), words, text);
    }
  });

  it('takes no lowest price for a highest', () => {
    assert.equal(read('flower over $50').maxPriceCents, null);
    assert.equal(read('flower, nothing over $50').maxPriceCents, 5000);
  });

  it('lets "no shake" added to any question win', () => {
    for (const text of [
      'shake ounce',
      'cheapest oz?',
      'ounce not smalls',
      'ounce at harbor light',
      'oz, no',
    ]) {
      const { traits, withoutTraits } = read(`${text} no shake`);
      assert.deepEqual([traits.includes('shake'), withoutTraits.includes('shake')], [false, true], text);
    }
  });

  const piece = fc.oneof(
    fc.constantFrom(
      ...'0 1 3.5 1/0 / x g mg oz half $ % for under no or at dispo cart pack constructor harbor ⅛'.split(
        ' ',
      ),
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const text = fc
    .tuple(fc.array(piece, { maxLength: 20, size: 'max' }), fc.constantFrom('', ' '))
    .map(([pieces, between]) => pieces.join(between));

  it('never throws, and reports only what a filter can hold', () => {
    fc.assert(
      fc.property(text, (typed) => {
        const question = readQuestion(typed, CONTEXT);
        if (!question) return;
        assert.match(question.size ?? '1g', /^\d+(?:\.\d+)?m?g$/);
        assert.ok(Number.isSafeInteger(question.maxPriceCents ?? 0));
        assert.deepEqual(question.words, [...new Set(wordsOf(toParsed(question).product ?? ''))]);
      }),
      { seed: 8, numRuns: 3000 },
    );
  });

  it('reads only the start of a text, so a longer one costs no more', () => {
    fc.assert(
      fc.property(text, text, (start, rest) => {
        const cut = start.padEnd(2 * MAX_QUESTION_LENGTH);
        assert.deepEqual(
          readQuestion(`${cut}${rest.repeat(1000)} gummies`, CONTEXT),
          readQuestion(cut, CONTEXT),
        );
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});

describe('toParsed and describeParsed', () => {
  it('leave out what does not apply', () => {
    const parsed = toParsed(read('cheapest 1/8th today'));
    assert.deepEqual(parsed, { intent: 'cheapest', category: 'flower', size: '3.5g' });
    assert.equal(describeParsed(parsed, 10), 'Flower · 3.5g · cheapest · 10 mi');
  });

  it('say every part of a reading', () => {
    const question = read(
      'bogo Girl Scout Cookies live rosin carts no sativa under $25 at palace of green open now',
    );
    assert.equal(
      describeParsed(toParsed(question), 5),
      '“girl scout cookies” · Vape · live rosin cartridge · no sativa · up to $25 · BOGO · at Palace of Green · open now · 5 mi',
    );
  });
});
