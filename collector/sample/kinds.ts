/** A sort of product, as Michigan menus carry it. */
export interface Kind {
  /** The menu's category. */
  shelf: string;
  /** What follows the strain or flavour in a name. */
  form: string;
  /** How an offer names it. */
  plural: string;
  varieties: readonly string[];
  brands: readonly string[];
  /** Each size with its price in dollars, from the cheapest brand to the dearest. */
  sizes: [label: string | null, low: number, high: number][];
}

const list = (text: string): string[] => text.split(/,\s+/);

const INDICAS =
  list(`Wedding Cake, Ice Cream Cake, Granddaddy Purple, Northern Lights, Purple Punch, Bubba Kush,
  Garlic Breath, Donny Burger, Slurricane, Blueberry Muffin, Grape Ape, Motor Breath, Black Cherry Gas, Biscotti`);
const SATIVAS =
  list(`Blue Dream, Sour Diesel, Jack Herer, Durban Poison, Super Lemon Haze, Maui Wowie, Tangie,
  Strawberry Cough, Green Crack, Mimosa, Clementine, Tropicana Cherry, Acapulco Gold, Trainwreck`);
const HYBRIDS = list(`Gelato 41, Gelato 33, Girl Scout Cookies, OG Kush, Runtz, Super Boof, Permanent Marker,
  Lemon Cherry Gelato, Apple Fritter, Pineapple Express, White Widow, Cereal Milk, Jealousy, Kush Mints,
  Rainbow Belts, Sunset Sherbet, Gorilla Glue, Zoap, Oreoz, Half Baked`);

export const STRAIN_TYPES = new Map([
  ...INDICAS.map((strain) => [strain, 'Indica'] as const),
  ...SATIVAS.map((strain) => [strain, 'Sativa'] as const),
  ...HYBRIDS.map((strain) => [strain, 'Hybrid'] as const),
]);
const STRAINS = [...STRAIN_TYPES.keys()];
const FRUITS = list(`Tart Cherry, Blue Raspberry, Watermelon, Peach, Sour Apple, Mango, Strawberry Lemonade,
  Concord Grape, Blackberry, Pineapple, Blood Orange, Key Lime, Fruit Punch, Pink Grapefruit`);
const SWEETS = list('Milk, Dark, Sea Salt Caramel, Peanut Butter, Mint, Toffee Crunch, Espresso, Almond');
const SCENTS = list('Lavender, Eucalyptus, Cooling Menthol, Arnica, Unscented, Cedar');
const COLOURS = list('Black, Silver, Teal, Red, Gold');

const GROWERS =
  list(`Tamarack Hollow, Sleeping Heron, Ninebark, Foghorn Farms, Blue Sturgeon, Kirtland Gardens,
  Jack Pine Growers, Lake Plain, Sandhill Acres, Thimbleberry, Snowbelt, Driftless Dune, Marl Lake, Pictured Pines`);
const EXTRACTORS = list(`Ore Boat, Keweenaw Labs, Amberjack, Slipstream, Isle Light, Yooperlite, Cold Front,
  Lock & Dam, Tin Whistle, Northbound Oil`);
const KITCHENS = list(`Orchard Owl, Fudgie's, Porch Swing, Little Traverse, Sugar Bush, Chewbilee, Lazy Loon,
  Cherry Barge`);
const APOTHECARIES = list('Balsam & Bay, Quiet Harbor, Sweetfern');
const OUTFITTERS = list('Sparkwright, Tinderbox Goods');

const kind = (
  shelf: string,
  form: string,
  plural: string,
  varieties: string[],
  brands: string[],
  ...sizes: Kind['sizes']
): Kind => ({ shelf, form, plural, varieties, brands, sizes });

/** In the order in which a store stocks up, so that a short menu still has every category. */
export const KINDS: readonly Kind[] = [
  kind('Flower', 'Prepack', 'Prepacks', STRAINS, GROWERS, ['3.5g', 12, 40]),
  kind('Edibles', 'Gummies', 'Gummies', FRUITS, KITCHENS, ['200mg', 4, 14]),
  kind('Vapes', 'Cartridge', 'Cartridges', STRAINS, EXTRACTORS, ['1g', 7, 22]),
  kind('Pre-Rolls', 'Pre-Roll', 'Pre-Rolls', STRAINS, GROWERS, ['1g', 3, 9]),
  kind('Concentrates', 'Live Resin', 'Live Resin Concentrates', STRAINS, EXTRACTORS, ['1g', 10, 25]),
  kind(
    'Flower',
    'Deli Flower',
    'Deli Flower',
    STRAINS,
    GROWERS,
    ['3.5g', 10, 30],
    ['7g', 20, 55],
    ['14g', 36, 95],
    ['28g', 60, 160],
  ),
  kind('Topicals', 'Balm', 'Balms', SCENTS, APOTHECARIES, [null, 18, 40]),
  kind('Accessories', '510 Battery', 'Batteries', COLOURS, OUTFITTERS, [null, 6, 18]),
  kind('Flower', 'Shake', 'Shake', STRAINS, GROWERS.slice(0, 5), ['14g', 12, 20], ['28g', 20, 34]),
  kind('Vapes', 'Disposable', 'Disposables', STRAINS, EXTRACTORS, ['2g', 16, 38]),
  kind('Pre-Rolls', 'Infused Pre-Roll', 'Infused Pre-Rolls', STRAINS, GROWERS.slice(4), ['1.2g', 6, 15]),
  kind('Flower', 'Smalls', 'Smalls', STRAINS, GROWERS.slice(2, 9), ['7g', 18, 32], ['28g', 55, 90]),
  kind('Edibles', 'Chocolate Bar', 'Chocolates', SWEETS, KITCHENS.slice(0, 5), ['200mg', 8, 18]),
  kind('Concentrates', 'Live Rosin', 'Live Rosin Concentrates', STRAINS, EXTRACTORS.slice(3), ['1g', 24, 55]),
  kind('Flower', 'Flower Jar', 'Flower Jars', STRAINS, GROWERS.slice(5), ['3.5g', 20, 45]),
  kind('Edibles', 'Rosin Gummies', 'Rosin Gummies', FRUITS, KITCHENS.slice(3), ['100mg', 7, 16]),
  kind('Vapes', 'Live Resin Cartridge', 'Live Resin Carts', STRAINS, EXTRACTORS.slice(2), ['1g', 16, 35]),
  kind('Pre-Rolls', 'Pre-Roll 5 Pack', 'Pre-Roll Packs', STRAINS, GROWERS.slice(0, 7), ['2.5g', 12, 28]),
  kind('Edibles', 'Seltzer', 'Drinks', FRUITS, KITCHENS.slice(5), ['50mg', 5, 9]),
  kind('Concentrates', 'Badder', 'Badder', STRAINS, EXTRACTORS.slice(0, 6), ['1g', 8, 18]),
  kind('Vapes', 'Liquid Diamond Disposable', 'Liquid Diamond Disposables', STRAINS, EXTRACTORS.slice(5), [
    '3g',
    24,
    45,
  ]),
  kind(
    'Flower',
    'Infused Flower',
    'Infused Flower',
    STRAINS,
    GROWERS.slice(10),
    ['7g', 42, 60],
    ['28g', 150, 200],
  ),
  kind('Accessories', 'Grinder', 'Grinders', COLOURS, OUTFITTERS, [null, 8, 22]),
];
