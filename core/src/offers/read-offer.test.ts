import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { fromIso } from '../time';
import { coveredBy } from './coverage';
import { readOffer } from './read-offer';
import { ALWAYS, isRunning } from './schedule';
import { exactPriceUnder, summarizeTerms } from './terms';
import { candidate } from './testing/candidate';
import { LONGEST_OFFER } from './wording';

const at = (time: string) => fromIso(time)!;
/** A Saturday. */
const SEEN_AT = at('2026-10-31T12:00');
const read = (text: string, seenAt = SEEN_AT) => readOffer({ text }, seenAt);

describe('terms', () => {
  for (const [text, type, summary] of [
    ['Acme - 35%Off', 'sale', '35% off'],
    ['Half price edibles', 'sale', '50% off'],
    ['Save $4 on Acme carts', 'sale', '$4 off'],
    ['Acme 100mg mints only $3.50 each', 'sale', '$3.50 each'],
    ['Acme Haze $40 / oz (club members: $36)', 'sale', '$40 each'],
    ['Gelato 41 - 20% off, limit 2', 'sale', '20% off'],
    ['4/$18 Acme gummies', 'multibuy', '4 for $18'],
    ['Buy two Acme 1/8ths for $35', 'multibuy', '2 for $35'],
    ['Buy 4 Acme 3.5g jars for $20 each', 'multibuy', '4 for $80'],
    ['Carts $9 or 5/$40', 'multibuy', '5 for $40'],
    ['Acme BOGO', 'bogo', 'Buy 1, get 1 free'],
    ['BOGO half off', 'bogo', 'Buy 1, get 1 at 50% off'],
    ['B3G2 for $1 Acme', 'bogo', 'Buy 3, get 2 for $1'],
    ['Buy one Acme bar, get the 2nd for a penny', 'bogo', 'Buy 1, get 1 for $0.01'],
    ['Buy 1 get 1 for 40% off', 'bogo', 'Buy 1, get 1 at 40% off'],
    ['3 for the price of 2', 'bogo', 'Buy 2, get 1 free'],
  ] as const) {
    it(`reads "${text}"`, () => {
      const offer = read(text);
      assert.deepEqual([offer.type, offer.terms && summarizeTerms(offer.terms, null)], [type, summary]);
    });
  }

  it('works nothing out from doubtful words', () => {
    const doubtful =
      `20-30% off; 20% - 30% off; Up to 40% off; Extra 10% off; 10 off carts; 100% off; Eighths from $8;
      $6 grams; $6/g; $90 ounces OTD; $25 (reg $40); $20 off $100; $10 off everything; $0.05 pre-roll; $99 QP;
      2 oz for $100; 2 grams for $20; 25 joints for $70; Gelato 41 for $20; 3 for $10 or 7 for $20; 4 for 40% off;
      Cart & battery $25; Buy 1 vape and 1 edible for $30; Buy 2 bars, get a pack of mints for $4; BOGO 50;
      BOGO $5 off; Buy 1 vape get 1 free battery; Acme vapes B1G1 free battery; Buy 2 get the 5th free;
      20% off except Sunday; Black Friday 40% off; 20% off 2/30; 20% off 1/8 only; 20% off 4-6; 20% off in July;
      20% off 9-11am & 7-9pm; 20% off 13pm-2pm; 20% off tomorrow; $3 ATM fee; 20% off, already applied;
      20% off (price includes discount); Late night 20% off; 20% off everything for casino staff;
      Valentine's Day only: 30% off`.split(/;\s+/);
    assert.deepEqual(
      doubtful.filter((text) => read(text).terms),
      [],
    );
  });

  it('marks an offer that is not for every purchase', () => {
    const limited = `First visit: 30% off; Veterans save 10%; Members 20% off; 20% off (members only);
      Spend $100, get 10% off; 15% off online orders; MED 2 for $90; Buy 2+ for $25 each; Buy 4 vapes, get 20% off;
      Happy hour 20% off; 20% off with code LEAF; 20% off if you follow us;
      Add a pre-roll for $2; $5 pre-roll add-on; Spin the wheel for 50% off; 20% off at our Monroe location`.split(
      /;\s+/,
    );
    assert.deepEqual(
      limited.filter((text) => !read(text).conditional || read(text).terms),
      [],
    );
    assert.equal(read('Birthday Cake 3.5g 20% off, med & rec').conditional, false);
  });
});

describe('days and hours', () => {
  for (const [words, expected] of [
    ['(Tuesdays + Fridays only)', { weekdays: [2, 5] }],
    ['Fri-Sun', { weekdays: [0, 5, 6] }],
    ['Monday through Wednesday', { weekdays: [1, 2, 3] }],
    ['Mon Wed Fri', { weekdays: [1, 3, 5] }],
    ['sun grown Sunday Driver', {}],
    ['10 - 1 PM daily', { hours: { from: 600, to: 780 } }],
    ['4:20-7:10pm', { hours: { from: 980, to: 1150 } }],
    ['10 p.m. to 2 a.m.', { hours: { from: 1320, to: 120 } }],
    ['8pm - close', { hours: { from: 1200, to: 0 } }],
    ['before noon', { hours: { from: 0, to: 720 } }],
    ['(12/28-1/3)', { startsAt: at('2026-12-28'), endsAt: at('2027-01-04') }],
    ['Nov 3-5', { startsAt: at('2026-11-03'), endsAt: at('2026-11-06') }],
    ['(till January 3)', { endsAt: at('2027-01-04') }],
    ['(till January 3, 2026)', { endsAt: at('2026-01-04') }],
    ['(Till 09:15 PM November 6)', { endsAt: at('2026-11-06T21:15') }],
    ['ends Tuesday', { endsAt: at('2026-11-04') }],
    ['today only', { startsAt: at('2026-10-31'), endsAt: at('2026-11-01') }],
    ['1/2 oz', {}],
  ] as const) {
    it(`reads "${words}"`, () => {
      const { schedule, terms } = read(`20% off ${words}`);
      assert.deepEqual(schedule, { ...ALWAYS, ...expected });
      assert.deepEqual(terms, { kind: 'percentOff', percent: 20 });
    });
  }

  it('goes by the day in Detroit', () => {
    const { schedule } = read('Mellow Monday: 10% off all edibles');
    assert.equal(isRunning(schedule, at('2026-11-02T21:00')), true);
    assert.equal(isRunning(schedule, at('2026-11-03T00:00')), false);
  });

  it('calls only a discount for part of the day a happy hour', () => {
    assert.equal(read('Early Bird 10% off Mon-Fri 8am – 10am').type, 'happy_hour');
    assert.equal(read('10% off 12 AM - 8 PM').type, 'sale');
    assert.equal(read('BOGO 4pm-6pm').type, 'bogo');
  });
});

describe("a provider's own data", () => {
  const terms = { kind: 'multibuy', quantity: 2, totalCents: 5000 } as const;

  it('wins over the words, which fill what it leaves open', () => {
    const offer = readOffer({ text: '10% off Mondays 2pm-4pm', terms, schedule: { weekdays: [2] } }, SEEN_AT);
    assert.deepEqual([offer.type, offer.terms], ['multibuy', terms]);
    assert.deepEqual(offer.schedule, { ...ALWAYS, weekdays: [2], hours: { from: 840, to: 960 } });
  });

  it('answers for a quantity in the words, but not for a membership', () => {
    assert.deepEqual(readOffer({ text: 'Buy 2+ for $25 each', terms }, SEEN_AT).terms, terms);
    assert.equal(readOffer({ text: 'Members: 2 for $50', terms }, SEEN_AT).terms, null);
    assert.equal(readOffer({ text: '20% off', conditional: true }, SEEN_AT).terms, null);
  });
});

describe('any text', () => {
  const pieces =
    `20%| off|$|5|0|99|/|-|.|:|(|)|,|&| for |buy |get |bogo|b2g1|free|mon|sunday|am|pm|till |oct |13/45|oz|
    |g|pack|all |except |non|acme |flower |rosin |½|constructor|only| `.split('|');
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...pieces), { maxLength: 14, size: 'max' }).map((parts) => parts.join('')),
    fc.array(fc.constantFrom(...pieces), { maxLength: 8 }).map((parts) => parts.join(' ')),
  );
  const menu = ['Acme|Haze 3.5g|Flower', '|Haze Live Rosin 1g|Concentrates'].map((listing) =>
    candidate(listing),
  );

  it('gives a sound reading and never throws', () => {
    fc.assert(
      fc.property(texts, fc.constantFrom(0, SEEN_AT), (text, seenAt) => {
        const offer = read(text, seenAt);
        const { hours, startsAt, endsAt } = offer.schedule;
        const price = offer.terms && exactPriceUnder(offer.terms, 2000);
        for (const figure of [hours?.from, hours?.to, startsAt, endsAt, price])
          assert.ok(Number.isFinite(figure ?? 0));
        assert.ok(coveredBy(offer, menu).every((listing) => menu.includes(listing)));
      }),
      { seed: 5, numRuns: 4000 },
    );
  });

  it('is read no further than a fixed length, which bounds the time, and then sets no price', () => {
    fc.assert(
      fc.property(texts, (text) => {
        const long = `20% off ${text} `.repeat(LONGEST_OFFER);
        assert.deepEqual(read(`${long} members only, Mondays`), read(long.slice(0, LONGEST_OFFER + 1)));
        assert.equal(read(long).terms, null);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});
