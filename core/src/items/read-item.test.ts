import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import type { ItemText } from '../menu';
import { canonicalSize, readItem } from '.';
import { MOST_READ } from './wording';

const BLANK = {
  brand: null,
  subcategory: null,
  strain: null,
  strainType: null,
  sizeLabel: null,
  thcMg: null,
};
const read = (name: string, category: string, more: Partial<ItemText> = {}) =>
  readItem({ ...BLANK, name, category, ...more });

/** A row is `name ~ category[/subcategory] ~ size label ~ expected`. */
function table(title: string, rows: string, actual: (facts: ReturnType<typeof read>) => unknown) {
  describe(title, () => {
    for (const row of rows.trim().split('\n')) {
      const [name = '', filed = '', sizeLabel, expected] = row.split('~').map((cell) => cell.trim());
      const [category = '', subcategory = null] = filed.split('/');
      it(row.trim(), () =>
        assert.equal(
          String(actual(read(name, category, { subcategory, sizeLabel: sizeLabel || null }))),
          expected,
        ),
      );
    }
  });
}

table(
  'category and size',
  `
  Pound Cake 3.5g ~ Flower ~ ~ flower 3.5g
  Lake Fog | Deli ~ Flower ~ 1/8 oz ~ flower 3.5g
  Lake Fog ⅛ oz ~ Flower ~ ~ flower 3.5g
  Lake Fog Half Ounce 24.1% ~ Flower ~ ~ flower 14g
  Lake Fog OZ Prepack ~ Flower ~ ~ flower 28g
  Lake Fog 8th ~ Flower ~ ~ flower 3.5g
  Lake Fog ~ Flower ~ 3,5 g ~ flower 3.5g
  Lake Fog ~ Flower ~ 3.5 ~ flower 3.5g
  Lake Fog 0,5g ~ Vapes ~ ~ vape 0.5g
  Lake Fog ~ Flower ~ Qtr Oz ~ flower 7g
  Lake Fog ~ Flower ~ Quarter of an ounce ~ flower 7g
  Lake Fog ~ Flower ~ 1/4th ~ flower 7g
  Lake Fog ~ Flower ~ 1½ oz ~ flower 42g
  Lake Fog ~ Flower ~ 1 1/2 oz ~ flower 42g
  Lake Fog ~ Flower ~ two ounces ~ flower 56g
  Lake Fog ~ Flower ~ Zip ~ flower 28g
  Lake Fog Half Zip ~ Flower ~ ~ flower 14g
  Lake Fog #2 Oz ~ Flower ~ ~ flower 28g
  Lake Fog Deli $60/oz ~ Flower ~ ~ flower each
  Lake Fog $60 Ounce ~ Flower ~ ~ flower 28g
  Wizard of Oz ~ Flower ~ ~ flower each
  Lake Fog 3.5g + Free 1g Preroll ~ Flower ~ ~ flower 3.5g
  Lake Fog 500mg/g Cart ~ Vapes ~ 1g ~ vape 1g
  Slim Battery 0g ~ Vapes ~ ~ other each
  Quartz Banger 14mm ~ Concentrates ~ ~ other each
  Lake Fog 3.54g ~ Flower ~ ~ flower 3.5g
  Lake Fog (28.35 g) ~ Flower ~ ~ flower 28g
  Lake Fog 4.2g ~ Flower ~ 2g ~ flower 4.2g
  Lake Fog ~ Flower ~ quarter ~ flower 7g
  Lake Fog Deli 1g ~ Flower ~ 1oz ~ flower 28g
  Lake Fog 28g ~ Flower ~ 1/8oz ~ flower 3.5g
  Signal 5G 3.5g ~ Flower ~ 1/8oz ~ flower 3.5g
  Ten 8G's ~ Flower ~ 7g ~ flower 7g
  Half Baked ~ Flower ~ ~ flower each
  Quarter Pounder ~ Flower ~ ~ flower each
  Cola 12 oz ~ Flower ~ ~ flower each
  Tiger Balm 3.5g ~ Flower ~ ~ flower 3.5g
  Sour Gummies ~ Flower ~ 3.5g ~ flower 3.5g
  Paper Planes ~ Flower ~ 3.5g ~ flower 3.5g
  Lake Fog by Happy Joints ~ Flower ~ 1/8 oz ~ flower 3.5g
  Lake Fog ~ Deli ~ 7g ~ flower 7g
  Lake Fog ~ Top Shelf ~ 3.5g ~ flower 3.5g
  Lake Fog Disposable Vape ~ Staff Picks ~ ~ vape each
  Lake Fog 2.5g Infused Donut ~ Staff Picks ~ ~ preroll 2.5g
  Babies 5pk .5g ea ~ Staff Picks ~ ~ preroll 2.5g
  Mint Pouches 100mg ~ Staff Picks ~ ~ edible 100mg
  Joint Holder ~ Other ~ ~ other each
  Moon Rocks 3.5g ~ Concentrates ~ ~ flower 3.5g
  Lake Fog Pre-Rolls 7pk ~ Flower ~ 1/8 oz ~ preroll 3.5g
  Lake Fog ~ Flower/Pre Roll ~ 1 g ~ preroll 1g
  Lake Fog 2.5g Infused Donut ~ Flower ~ ~ preroll 2.5g
  Lake Fog Hash Hole 2g + .5g Rosin ~ Pre-Rolls ~ 2.5g ~ preroll 2.5g
  5-Pack .5g Quad Infused Prerolls ~ Pre-Rolls ~ ~ preroll 2.5g
  Minis 5pk ~ Pre-Rolls ~ .5g ~ preroll 2.5g
  Minis 20pk 10g ~ Pre-Rolls ~ ~ preroll 10g
  Minis 28pk 1g ~ Pre-Rolls ~ ~ preroll 28g
  Minis 5 x 0.4g ~ Pre-Rolls ~ ~ preroll 2g
  Minis .5g x 2 ~ Pre-Rolls ~ ~ preroll 1g
  Minis (5) .5g ~ Pre-Rolls ~ ~ preroll 2.5g
  Minis 3pk 0.7g each ~ Pre-Rolls ~ ~ preroll 2.1g
  Minis 2pk 1g ~ Pre-Rolls ~ 2g ~ preroll 2g
  Minis 2pk 1g ~ Pre-Rolls ~ 1g ~ preroll 1g
  Minis ~ Pre-Rolls ~ 5x0.4g ~ preroll 2g
  Gelato 41 x 1g Runtz ~ Pre-Rolls ~ 1g ~ preroll 1g
  Gelato #33 x 3.5g ~ Flower ~ ~ flower 3.5g
  Infused Joint 1.2g ~ Pre-Rolls ~ 1g ~ preroll 1.2g
  Lake Fog Max Disposable 3g ~ Vaporizers ~ 1g ~ vape 3g
  Lake Fog 4G AIO ~ Vapes ~ ~ vape 4g
  Lake Fog Cart 1,000mg ~ Vapes ~ ~ vape 1g
  Lake Fog Cart 850mg ~ Vapes ~ 1g ~ vape 1g
  Lake Fog Cart 500mg THC ~ Vapes ~ ~ vape each
  Lake Fog Cart 0.5mL ~ Vapes ~ ~ vape 0.5g
  Lake Fog Half Gram Cart ~ Vapes ~ ~ vape 0.5g
  Lake Fog Rosin Cart .5g ~ Concentrates ~ ~ vape 0.5g
  Lake Fog 1g Cart with Battery ~ Vapes ~ ~ vape 1g
  Slim 510 Thread Battery ~ Vaporizers ~ 1g ~ other each
  Slim Pen 350mAh ~ Vaporizers ~ ~ other each
  Slim Twist ~ Vape Pens/Batteries ~ ~ other each
  King Size Cones 6pk ~ Pre-Rolls ~ ~ other each
  Five Panel Hat ~ Apparel ~ ~ other each
  Cake Batter 1g ~ Concentrates ~ ~ concentrate 1g
  Lake Fog Live Resin Baller Jar 5g ~ Extracts ~ ~ concentrate 5g
  RSO Syringe 1g ~ Edibles ~ ~ concentrate 1g
  Peach Gummies 10x20mg ~ Edibles ~ ~ edible 200mg
  Peach Gummies 50mg x 4 ~ Edibles ~ ~ edible 200mg
  Peach Gummies 4pk 50mg ~ Edibles ~ .2g ~ edible 200mg
  Peach Gummies 10pk 20mg ~ Edibles ~ ~ edible 200mg
  Peach Gummies 10pk 100mg ~ Edibles ~ ~ edible 100mg
  Peach Gummies 20mg each 200mg total ~ Edibles ~ ~ edible 200mg
  Peach Gummies 20mg each ~ Edibles ~ ~ edible each
  Peach Gummies ~ Edibles ~ .1g ~ edible 100mg
  Peach Gummies ~ Edibles ~ .2g ~ edible 200mg
  Peach Gummies ~ Edibles ~ 1.5g ~ edible each
  Peach Gummies 20ct ~ Edibles ~ 0.01g ~ edible each
  Peach Gummies T97.9mg C210mg ~ Edibles ~ 1.5g ~ edible 100mg
  Peach Gummies 400mg CBD 200mg THC ~ Edibles ~ ~ edible 200mg
  Peach Gummies CBD 400mg THC 200mg ~ Edibles ~ ~ edible 200mg
  Peach Gummies CBD:THC 400:200mg ~ Edibles ~ ~ edible 200mg
  Peach Gummies 2:1 CBN 200mg ~ Edibles ~ ~ edible 200mg
  Peach Gummies 90mg - 40g ~ Edibles ~ ~ edible 90mg
  Lime Soda 12 oz 10mg ~ Beverages ~ ~ edible 10mg
  Lime Soda 12 oz ~ Edibles ~ ~ edible each
  Lemon Balm Gummies 100mg ~ Edibles ~ ~ edible 100mg
  Night Drops 200mg ~ Tincture ~ 1oz ~ edible 200mg
  Arnica Balm 1 oz ~ Topicals ~ 1oz ~ topical each
  RSO Cream | 1oz | Topical ~ Concentrates ~ ~ topical each
  Calming Dog Treats 150mg ~ Edibles ~ ~ other each`,
  ({ category, size }) => `${category} ${size}`,
);

table(
  'grade',
  `
  Lake Fog ~ Flower ~ 3.5g ~ whole
  Lake Fog Hand Trimmed ~ Flower ~ 3.5g ~ whole
  Banana Milk Shake ~ Flower ~ 3.5g ~ whole
  Biggie Smalls ~ Flower ~ 3.5g ~ whole
  Rosin Runtz ~ Flower ~ 3.5g ~ whole
  Lake Fog Shake ~ Flower ~ 28g ~ shake
  Lake Fog Trim ~ Flower ~ 28g ~ shake
  Premium Grind ~ Flower ~ 28g ~ shake
  Infused Grind ~ Flower ~ 14g ~ shake
  Lake Fog ~ Flower/shake-trim ~ 28g ~ shake
  Lake Fog Smalls ~ Flower/shake-trim ~ 28g ~ smalls
  Lake Fog ~ Flower/Popcorn ~ 28g ~ smalls
  Lake Fog Infused Flower ~ Flower ~ 7g ~ infused
  Lake Fog Hash Hole ~ Pre-Rolls ~ 2g ~ infused
  Lake Fog Donut ~ Pre-Rolls ~ 2.5g ~ infused
  Jelly Donut ~ Pre-Rolls ~ 1g ~ null
  Lake Fog Non-Infused ~ Pre-Rolls ~ 1g ~ null
  Strawberry Shake ~ Vapes ~ 1g ~ null`,
  ({ grade }) => grade,
);

table(
  'CBD only',
  `
  Cherry CBD Flower ~ Flower ~ 3.5g ~ true
  Cherry Hemp Pre-Roll ~ Pre-Rolls ~ 1g ~ true
  Lemon Gummies ~ CBD ~ ~ true
  Lemon Gummies 500mg CBD ~ Edibles ~ .5g ~ true
  Lemon CBD Gummies THC-Free ~ Edibles ~ ~ true
  Lemon 1:1 CBD Gummies ~ Edibles ~ ~ false
  Lemon Gummies 100mg + 100mg CBD ~ Edibles ~ ~ false
  Lemon THC:CBD Gummies ~ Edibles ~ ~ false
  Lake Fog Hemp Wrap Blunt ~ Pre-Rolls ~ 2g ~ false`,
  ({ cbdOnly }) => cbdOnly,
);

table(
  'traits',
  `
  Lake Fog Live Resin Cart (S) ~ Vapes/disposables ~ 1g ~ cartridge,resin,live,sativa
  Lake Fog ~ Vapes/live-rosin-disposable ~ 1g ~ disposable,rosin,live
  Chocolate Thai ~ Flower ~ 3.5g ~ chocolate
  Gummy Buns Prepack ~ Flower ~ 3.5g ~ prepack,gummy
  Grape Soda Gummies ~ Edibles ~ ~ gummy
  Grape Soda ~ Edibles ~ ~ drink`,
  ({ traits }) => traits,
);

table(
  'card name',
  `
  Lake Fog | Pre-Pack | 3.5g | 0412 ~ Flower ~ ~ Lake Fog Pre-Pack
  Lake Fog Flower T27.14% H ~ Flower ~ 3.5g ~ Lake Fog Flower
  $20 LAKE FOG OG (I) THC: 24% 3.5G ~ Flower ~ ~ Lake Fog OG
  Gummies | Peach 1:1 | 100mg THC (10pk) ~ Edibles ~ ~ Peach 1:1 Gummies 10-pack
  Peach Gummies 10x20mg ~ Edibles ~ ~ Peach Gummies 10-pack
  Gelato #41 - Hybrid - 1g ~ Flower ~ ~ Gelato #41
  Do-Si-Dos Pre-Roll 1g ~ Pre-Rolls ~ ~ Do-Si-Dos Pre-Roll
  Lake Fog ~ Concentrates/Shatter ~ 1g ~ Lake Fog Shatter
  Slim Twist ~ Accessories/Batteries ~ ~ Slim Twist Battery
  Arnica Balm 500mg ~ Topicals ~ ~ Arnica Balm 500mg
  $5 Dollar Joint 1g ~ Pre-Rolls ~ ~ Joint
  Scoop | .5g ~ Accessories ~ ~ Scoop .5g
  Lake Fog (per gram) ~ Flower ~ ~ Lake Fog
  28x1g Pre-Roll Pack ~ Pre-Rolls ~ ~ Pre-Roll 28-pack
  3.5g ~ Flower ~ ~ 3.5g`,
  ({ name }) => name,
);

describe('readItem', () => {
  it('leaves the brand to its own line, unless the name is nothing else', () => {
    assert.equal(read('Soap | Tall Pine | Deli', 'Flower', { brand: 'Tall Pine' }).name, 'Soap Deli');
    assert.equal(read('Tall Pine', 'Flower', { brand: 'Tall Pine' }).name, 'Tall Pine');
  });

  it('keeps the measured amount beside the nominal size', () => {
    const { size, sizeMg, sizeGrams } = read('Peach Gummies 97.9mg', 'Edibles');
    assert.deepEqual([size, sizeMg, sizeGrams], ['100mg', 97.9, null]);
  });

  it("takes the menu's own dose only where the name has none", () => {
    assert.equal(read('Peach Gummies', 'Edibles', { thcMg: 100 }).sizeMg, 100);
    assert.equal(read('Peach Gummies 200mg 10pk', 'Edibles', { thcMg: 20 }).sizeMg, 200);
    assert.equal(read('Peach Gummies 10pk', 'Edibles', { thcMg: 10 }).sizeMg, null);
  });

  const piece = fc.oneof(
    fc.constantFrom(
      ...'0 1 5 . / x g mg oz pk % : ( ) | - half thc cbd each total cart constructor ⅛'.split(' '),
      ' ',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const text = fc.array(piece, { maxLength: 30, size: 'max' }).map((pieces) => pieces.join(''));
  const category = fc.oneof(fc.constantFrom('Flower', 'Pre-Rolls', 'Vapes', 'Edibles', 'Concentrates'), text);

  it('never throws, and gives a size exactly when it has an amount', () => {
    fc.assert(
      fc.property(text, category, text, text, (name, filed, subcategory, sizeLabel) => {
        const { size, sizeGrams, sizeMg } = read(name, filed, { subcategory, sizeLabel });
        const amount = sizeGrams ?? sizeMg;
        assert.ok(sizeGrams === null || sizeMg === null);
        if (amount === null) return assert.equal(size, 'each');
        assert.ok(amount > 0 && Number.isFinite(amount));
        assert.equal(canonicalSize(size), size);
      }),
      { seed: 8, numRuns: 2000 },
    );
  });

  it('reads only the start of any field, so a longer text costs no more', () => {
    fc.assert(
      fc.property(text, category, text, (start, filed, rest) => {
        const cut = start.padEnd(MOST_READ).slice(0, MOST_READ);
        const readAll = (field: string) => read(field, filed, { subcategory: field, sizeLabel: field });
        assert.deepEqual(readAll(`${cut}${rest.repeat(1000)} 3.5g gummies`), readAll(cut));
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});

describe('canonicalSize', () => {
  it('spells a size as listings do', () => {
    const typed = ['3.5 G', '1/8 oz', '⅛', 'eighth', 'half', '1oz', '.5g', '1/2 g', '200 MG', '28.35g'];
    const expected = ['3.5g', '3.5g', '3.5g', '3.5g', '14g', '28g', '0.5g', '0.5g', '200mg', '28g'];
    assert.deepEqual(typed.map(canonicalSize), expected);
  });

  it('is null for what is no size', () => {
    assert.deepEqual(['', 'large', '0g', '3'].map(canonicalSize), [null, null, null, null]);
  });
});
