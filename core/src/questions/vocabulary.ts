import type { Trait } from '../items';
import type { Category, DealType, Intent } from '../model';
import { EVERYDAY_PHRASES, FILLER_PHRASES } from './filler';
import { FILLER, NAME, type Certainty, type Kind, type Meaning } from './term';
import { Phrases } from './tokens';

const kind = (category: Category | null, certainty: Certainty, ...traits: Trait[]): Kind => ({
  type: 'kind',
  category,
  certainty,
  traits,
  words: [],
});
/** A thing within a category that only its name tells from the rest. */
const named = (category: Category, certainty: Certainty, ...words: string[]): Kind => ({
  ...kind(category, certainty),
  words: words.length > 0 ? words : 'typed',
});
const trait = (name: Trait): Kind => kind(null, 'always', name);
const ounces = (value: number): Meaning => ({ type: 'size', value, unit: 'oz' });
const grams = (value: number): Meaning => ({ type: 'size', value, unit: 'g' });
const intent = (wanted: Intent, dealType?: DealType): Meaning => ({
  type: 'intent',
  intent: wanted,
  dealType,
});

export const DISPOSABLE = kind('vape', 'always', 'disposable');

/** Well-known strains and sayings that hold a word with another meaning here. */
const NAMES = `half baked, half and half, half moon, half pint, quarter pounder, zip tie, oz kush, flower power, flower child,
  sun flower, passion flower, biggie smalls, milk shake, shake and bake, snow cone, top hat, special sauce, special k,
  special kush, real deal, big deal, no till, sugar free, fast acting, gluten free, eighth wonder, jelly donut, apple fritter,
  tiger balm, joint relief, open sesame`;

export const VOCABULARY = new Phrases<Meaning>()
  .add(FILLER_PHRASES, FILLER)
  .add(EVERYDAY_PHRASES, { type: 'everyday' })
  .add(NAMES, NAME)
  .add(
    'no, not, non, without, w/o, except, excluding, exclude, minus, skip, isnt, arent, dont want, other than',
    { type: 'not' },
  )
  .add('or, and, nor', { type: 'or' })
  .add('open, opened, open late, not closed', { type: 'open' })
  .add(
    'order, ordering, preorder, pre order, reserve me, reserve a, reserve an, reserve some, reserve one, reserve two, i reserve, to reserve, you reserve, reservation, hold, set aside, put aside, deliver, delivered, delivery, ship, send me, bring me, add to cart, to my cart, checkout, buy me',
    { type: 'order' },
  )
  .add('dispo, dispy', { type: 'dispo' })

  .add(
    'cheap, cheaper, cheapest, lowest, low price, low cost, least expensive, less expensive, inexpensive, affordable, budget, bargain, best price, best value, good price, best deal on, best deal for, for less, break the bank, bang for the buck, bang for my buck, bang for your buck, dirt cheap, rock bottom, least pricey',
    intent('cheapest'),
  )
  .add(
    'sale, onsale, deal, special, discount, discounted, promo, promotion, coupon, clearance, markdown, marked down, savings, offers on, any offers, price drop, half off, half price, % off, percent off',
    intent('on_sale'),
  )
  .add(
    'bogo, bogof, buy one get one, buy one get one free, two for one, get one free',
    intent('on_sale', 'bogo'),
  )
  .add(
    'bundle, multibuy, multi buy, mix and match, mix n match, mix match, bulk deal',
    intent('on_sale', 'multibuy'),
  )
  .add(
    'happy hour, happyhour, happy hr, happy hrs, hippy hour, power hour, early bird, earlybird',
    intent('happy_hour'),
  )

  .add(
    'eighth, eigth, eith, eight of, an eight, 8th, 8ths, 1/8, 1/8th, 1/8ths, half quarter, ball of, 8 ball of',
    ounces(1 / 8),
  )
  .add('quarter, quad, qtr, a q, q of, 1/4, 1/4th', ounces(1 / 4))
  .add('half, halves, 1/2', ounces(1 / 2))
  .add('ounce, oz, ozs, zip, zips, an o, o of, full o, whole o', ounces(1))
  .add('three and a half, three and a half grams', grams(3.5))
  .add('ounce and a half, oz and a half, 1 1/2 oz, 1 1/2 ounce', ounces(1.5))
  .add('quarter pound, quarter lb, qp', ounces(4))
  .add('gram, a g, full gram, whole gram, full g, per g', grams(1))

  .add('flower', kind('flower', 'always'))
  .add('bud, buds, nug, nugs', kind('flower', 'last'))
  .add('weed, pot, herb, ganja', kind('flower', 'alone'))
  .add('whole flower, whole bud, whole buds, whole nug, whole nugs, full bud, full buds', { type: 'noShake' })
  .add('shake, trim, grind, pre ground, preground', kind('flower', 'alone', 'shake'))
  .add('ground flower, ground weed, ground bud, ground up', kind('flower', 'always', 'shake'))
  .add('smalls, smallz, popcorn', kind('flower', 'alone', 'smalls'))
  .add('small bud, small buds, small nug, small nugs, littles', kind('flower', 'always', 'smalls'))
  .add('deli', named('flower', 'always'))
  .add('deli style', named('flower', 'always', 'deli'))
  .add(
    'prepack, pre pack, prepacked, pre packed, prepackaged, pre packaged',
    kind('flower', 'always', 'prepack'),
  )
  .add('moon rock, moonrock', named('flower', 'alone'))

  .add('preroll, pre roll, prerolled, pre rolled, joint, doobie, pr, prs', kind('preroll', 'always'))
  .add('j, js, jay, jays', kind('preroll', 'alone'))
  .add('blunt', named('preroll', 'last'))
  .add('hash hole', named('preroll', 'always'))
  .add('hashhole', named('preroll', 'always', 'hash', 'hole'))
  .add('donut, dogwalker, dog walker', named('preroll', 'alone'))

  .add(
    'vape, vaporizer, dab pen, dab pens, wax pen, wax pens, oil pen, oil pens, weed pen, weed pens, penjamin',
    kind('vape', 'always'),
  )
  .add('pen, pens', kind('vape', 'last'))
  .add('cart, cartridge, 510, 510 thread, oil cart, wax cart, dab cart', kind('vape', 'always', 'cartridge'))
  .add('disposable, disposable cart, disposable cartridge, aio, aios, all in one, all in ones', DISPOSABLE)
  .add('pod, pods', kind('vape', 'last', 'pod'))

  .add('edible, eddy, eddies, medible', kind('edible', 'always'))
  .add('gummy, gummi, gummiez', kind('edible', 'last', 'gummy'))
  .add('chocolate', kind('edible', 'alone', 'chocolate'))
  .add('chocolate bar, chocolate bars', kind('edible', 'always', 'chocolate'))
  .add('drink, beverage, seltzer', kind('edible', 'last', 'drink'))
  .add('capsule, pill, tablet, softgel', kind('edible', 'last', 'capsule'))
  .add('tincture', kind('edible', 'always', 'tincture'))
  .add(
    'brownie, candy, hard candy, mints, soda, syrup, tea, honey, lollipop, taffy, caramel, chew',
    named('edible', 'alone'),
  )

  .add('concentrate', kind('concentrate', 'always'))
  .add('dab, dabs, wax', kind('concentrate', 'last'))
  .add('extract', kind('concentrate', 'alone'))
  .add('rosin, hash rosin', kind('concentrate', 'alone', 'rosin'))
  .add('resin', kind('concentrate', 'alone', 'resin'))
  .add('cured resin', { ...kind('concentrate', 'alone', 'resin'), words: ['cured'] })
  .add('rso, feco, rick simpson oil', kind('concentrate', 'alone', 'rso'))
  .add('shatter, badder, budder, syringe', named('concentrate', 'last'))
  .add(
    'hash, bubble hash, kief, crumble, batter, sugar, sauce, diamond, distillate',
    named('concentrate', 'alone'),
  )

  .add(
    'topical, transdermal, pain cream, pain relief cream, muscle cream, muscle gel',
    kind('topical', 'always'),
  )
  .add('lotion, balm, salve', named('topical', 'last'))
  .add('transdermal patch, transdermal patches', named('topical', 'always', 'patch'))
  .add('patch, patches', named('topical', 'alone', 'patch'))
  .add('muscle rub, pain rub', named('topical', 'always', 'rub'))
  .add('cream, rub, roll on, bath bomb', named('topical', 'alone'))

  .add('accessory, gear, merch, apparel', kind('other', 'last'))
  .add('battery, grinder, lighter, ashtray', named('other', 'always'))
  .add('charger', named('other', 'alone'))
  .add('rolling paper', named('other', 'always', 'papers'))
  .add(
    'paper, cone, wrap, pipe, bong, rig, rigs, tray, torch, tip, tips, hat, hats, shirt, hoodie, seed, clone, dab tool',
    named('other', 'last'),
  )

  .add('live', trait('live'))
  .add('infused', trait('infused'))
  .add('cbd, hemp', trait('cbd'))
  .add('indica', trait('indica'))
  .add('sativa', trait('sativa'))
  .add('hybrid', trait('hybrid'));
