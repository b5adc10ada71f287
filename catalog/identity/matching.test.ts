import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { MenuItem } from '@eighth-mile/core';
import { dab, edible, flower, joint, openMarket, vape } from './testing/market';

/** One item at store a, the other at b, and the rest of the market at the stores after them. */
function areOne(one: MenuItem, other: MenuItem, ...elsewhere: MenuItem[][]) {
  const market = openMarket();
  for (const [index, items] of [[one], [other], ...elsewhere].entries()) market.read('abcdef'[index]!, items);
  return market.idOf('a', one) === market.idOf('b', other);
}

type Case = [why: string, one: MenuItem, other: MenuItem, ...elsewhere: MenuItem[][]];

const STRAINS = ['Night Ferry', 'Tin Lantern', 'Paper Moth', 'Salt Flats'];
const each = (make: (strain: string) => MenuItem) => STRAINS.map(make);

const SAME: Case[] = [
  ['word order and filler', flower('Suds | Quiet Acre | Deli Flower'), flower('Quiet Acre - Suds (Deli)')],
  ['the brand given by one store only', flower('Suds | Quiet Acre | Deli Flower', null), flower('Suds')],
  [
    'the brand given by neither',
    flower('Suds | Quiet Acre | Deli Flower', null),
    flower('Quiet Acre - Suds (Deli)', null),
  ],
  ['the brand opening an unbranded name', joint('Quiet Acre Suds Preroll 1g', null), joint('Suds Pre-Roll')],
  [
    'sizes and potency',
    flower('Suds 1/8 oz THC: 24.1%'),
    flower('Suds (H) 28g', 'Quiet Acre', { sizeLabel: '28g' }),
  ],
  ['a single and a pack', joint('Suds Pre-Roll 1g'), joint('Suds 5pk Pre-Rolls 0.5g each')],
  ['company words', vape('Suds Cart', 'Kettle Oil Co.'), vape('KETTLE Suds Cartridge', 'Kettle')],
  ['the spacing of a brand', flower('Suds', 'QuietAcre'), flower('Suds', 'Quiet Acres Farms')],
  ['initials of a brand', flower('TRG Suds', 'Three Rivers Growers'), flower('Suds', 'Three Rivers Growers')],
  ['the grower given as the brand', flower('Quiet Acre Suds', 'Parcel 9 LLC'), flower('Suds')],
  ['the spacing of a name', flower('Night Ferry'), flower('NIGHTFERRY')],
  ['a code in brackets', flower('Night Ferry (NTF)'), flower('Night Ferry')],
  [
    'a code that another store spells out',
    flower('NTF'),
    flower('Night Ferry'),
    [flower('Night Ferry (NTF)')],
  ],
  [
    'a line that is also a brand',
    vape('Vape | Kettle Zenith | Suds', 'Kettle'),
    vape('Kettle Zenith Suds Cart', 'Kettle'),
    [vape('Paper Moth Cart', 'Zenith')],
  ],
  ['a zero for an o', flower('Paper M0th'), flower('Paper Moth')],
  ['dropped vowels', flower('Tin Lntrn'), flower('Tin Lantern')],
  ['a typo', flower('Tin Lantren'), flower('Tin Lantern')],
  ['a z for an s', flower('Salt Flatz'), flower('Salt Flats')],
  ['a number sign', flower('Gelato #41'), flower('Gelato 41')],
  ['words for one form', vape('Suds AIO'), vape('Suds Disposable Vape')],
  ['a form left unsaid', vape('Suds Vape'), vape('Suds Cart')],
  ['words for one texture', dab('Suds Live Resin Budder'), dab('Suds Live Badder')],
  ['a ratio in mg', edible('Plum Gummies 2:1 CBD:THC'), edible('Plum 5:10 THC:CBD Gummies')],
  [
    'a line that stands apart',
    vape('Tidewater Night Ferry Cart'),
    vape('Night Ferry Cart'),
    each((strain) => vape(`${strain} | Tidewater Cart`)),
  ],
  [
    'a line that many names have and lack',
    vape('Tidewater Suds Cart'),
    vape('Suds Cart'),
    each((strain) => vape(`Tidewater ${strain} Cart`)),
    each((strain) => vape(`${strain} Cart`)),
  ],
  [
    'a longer brand with the same range',
    flower('Suds', 'Marlow'),
    flower('Suds', 'Marlow Roots'),
    each((strain) => flower(strain, 'Marlow')),
    each((strain) => flower(strain, 'Marlow Roots')),
  ],
];

const hotAndPlain = (hot: string) =>
  ['Mango', 'Peach', 'Cinnamon'].map((taste) => edible(`${hot}${taste} Gummies`));

const DIFFERENT: Case[] = [
  ['rosin and resin', dab('Suds Live Rosin'), dab('Suds Live Resin')],
  ['live and cured', dab('Suds Live Resin'), dab('Suds Cured Resin')],
  ['two textures', dab('Suds Live Resin Badder'), dab('Suds Live Resin Sugar')],
  ['live resin and plain oil', vape('Suds Live Resin Cart'), vape('Suds Cart')],
  ['liquid diamonds and plain oil', vape('Suds Liquid Diamond Cart'), vape('Suds Cart')],
  ['rosin gummies and plain', edible('Plum Rosin Gummies'), edible('Plum Gummies')],
  ['two numbers', flower('Gelato 33'), flower('Gelato 41')],
  ['a number and none', flower('Gelato 33'), flower('Gelato')],
  ['cartridge and disposable', vape('Suds Cart'), vape('Suds Disposable')],
  ['a form left unsaid where there are two', vape('Suds Vape'), vape('Suds Cart'), [vape('Suds Disposable')]],
  ['shake and whole', flower('Suds Shake'), flower('Suds')],
  ['smalls and whole', flower('Suds', 'Quiet Acre', { subcategory: 'Smalls' }), flower('Suds')],
  ['infused and plain', joint('Suds Infused Pre-Roll'), joint('Suds Pre-Roll')],
  ['two infusions', joint('Suds Hash Infused Pre-Roll'), joint('Suds Rosin Infused Pre-Roll')],
  ['flower and its pre-roll', flower('Suds'), joint('Suds')],
  ['1:1 and plain', edible('Plum Gummies 1:1'), edible('Plum Gummies')],
  ['two ratios', edible('Plum Gummies 1:1'), edible('Plum Gummies 4:1')],
  ['two cannabinoids', edible('Plum Gummies 1:1 CBN'), edible('Plum Gummies 1:1 CBG')],
  ['indica and sativa edibles', edible('Indica Milk Chocolate'), edible('Sativa Milk Chocolate')],
  ['gummies and a drink', edible('Plum Gummies'), edible('Plum Seltzer')],
  ["two makers' strain", flower('Blue Dream'), flower('Blue Dream', 'Kettle')],
  ['two unbranded jars', flower('Blue Dream | Deli Flower', null), flower('Blue Dream | Deli Flower', null)],
  ['brands that start alike', flower('Suds', 'Marlow'), flower('Suds', 'Marlow Heights')],
  ['brands with a colour in common', flower('Suds', 'Green Labs'), flower('Suds', 'Green Farms')],
  [
    'a strain that starts like a brand',
    flower('Zenith OG'),
    flower('Zenith OG', 'Kettle'),
    [flower('Suds', 'Zenith')],
  ],
  [
    'praise that is also a brand',
    vape('Pure Suds Cart'),
    vape('Suds Cart', 'Pure'),
    each((strain) => vape(`Pure ${strain} Cart`)),
  ],
  [
    'strains given only as a field',
    vape('Tidewater Cart', 'Kettle', { strain: 'Suds' }),
    vape('Tidewater Cart', 'Kettle', { strain: 'Paper Moth' }),
  ],
  [
    'a flavour word, however often it recurs',
    edible('Hot Honey Gummies'),
    edible('Honey Gummies'),
    hotAndPlain('Hot '),
    hotAndPlain(''),
  ],
  [
    'a code with two meanings',
    flower('NTF'),
    flower('Night Ferry'),
    [flower('Night Ferry (NTF)'), flower('North Field (NTF)')],
  ],
  ['a bracketed word that is no short form', flower('Night Ferry (BX2)'), flower('Night Ferry')],
  [
    'oil that only a heading names',
    vape('Suds Cart', 'Kettle', { subcategory: 'Live Resin' }),
    vape('Suds Cart', 'Kettle'),
  ],
  ['a size word in a strain', flower('Half Moon'), flower('Moon')],
  ['a grade word in a strain', flower('Plum Shake Whole Flower'), flower('Plum Whole Flower')],
  ['one more word', flower('Night Ferry'), flower('Last Night Ferry')],
  ['words turned round', flower('Cherry Lemon'), flower('Lemon Cherry')],
  ['short words a letter apart', flower('Paper Moth'), flower('Paper Math')],
  ['codes a letter apart', flower('GMP'), flower('GMB')],
  [
    'two lines',
    vape('Suds | Tidewater Cart'),
    vape('Suds | Uplander Cart'),
    each((strain) => vape(`${strain} | Tidewater Cart`)),
    each((strain) => vape(`${strain} | Uplander Cart`)),
  ],
  [
    'near spellings that one store lists both of',
    flower('Tin Lantern'),
    flower('Tin Lanterne'),
    [flower('Tin Lantern'), flower('Tin Lanterne')],
  ],
  [
    'a line and its absence that one store lists both of',
    vape('Night Ferry | Tidewater Cart'),
    vape('Night Ferry Cart'),
    [...each((strain) => vape(`${strain} | Tidewater Cart`)), vape('Night Ferry Cart')],
  ],
];

describe('one product despite', () => {
  for (const [why, ...items] of SAME) test(why, () => assert.equal(areOne(...items), true));
});

describe('two products', () => {
  for (const [why, ...items] of DIFFERENT) test(why, () => assert.equal(areOne(...items), false));
});
