import { bogo, during, happy, multi, on, sale, type OfferLabel } from './offer-label';

const B1G1 = 'Buy 1, get 1 free';
const B2G1 = 'Buy 2, get 1 free';
const BUD = 'Acme|Haze 3.5g|Flower';
const JOINT = 'Acme|Haze Pre-Roll 1g|Pre-Rolls';
const CART = 'Acme|Haze Cartridge 1g|Vapes';
const GUMMY = 'Acme|Peach Gummies 200mg|Edibles';
const WAX = 'Acme|Haze Badder 1g|Concentrates';
const GEAR = 'Acme|510 Battery|Accessories';
const ALL = [BUD, JOINT, CART, GUMMY, WAX].join('; ');

/** By file, then by line number. */
export const OFFER_LABELS: Record<string, Record<number, OfferLabel>> = {
  'deal-wording.tsv': {
    2: bogo(
      B1G1,
      'Batch|Haze Disposable 4g|Vapes',
      'Batch|Haze Disposable 2g|Vapes; Batch|Haze Cartridge 4g|Vapes; Acme|Haze Disposable 4g|Vapes',
    ),
    3: multi(
      '3 for $11',
      'Smokiez|Peach Gummies 200mg|Edibles',
      `Smokiez|Peach 1:1 CBD Gummies 200mg|Edibles; Smokiez|Peach Gummies 100mg|Edibles; ${GUMMY}`,
    ),
    4: multi(
      '3 for $12',
      'Mother Puckers|Lime Rosin Gummies 200mg|Edibles',
      'Mother Puckers|Lime 2:1 CBN Rosin Gummies 200mg|Edibles; Mother Puckers|Lime Gummies 200mg|Edibles',
    ),
    5: multi(
      '3 for $14',
      'Mother Puckers|Lime 2:1 CBN Rosin Gummies 200mg|Edibles',
      'Mother Puckers|Lime Rosin Gummies 200mg|Edibles',
    ),
    6: bogo(
      B1G1,
      'Kiva|Camino Pear Gummies 200mg|Edibles; Kiva|Lost Farm Plum Chews 200mg|Edibles; Kiva|Petra Mints 100mg|Edibles; Kiva|Terra Bites 100mg|Edibles',
      GUMMY,
    ),
    7: bogo(
      B2G1,
      'Chill Medicated|Grape Syrup 200mg|Edibles',
      'Chill Medicated|Body Rub 200mg|Topicals; Acme|Grape Syrup 200mg|Edibles',
    ),
    8: bogo(
      B2G1,
      'Boom Chaka Laka|Lime Rosin Gummies 200mg|Edibles',
      'Boom Chaka Laka|Lime Gummies 200mg|Edibles',
    ),
    9: multi(
      '3 for $60',
      'Jeeter|Haze Quad Infused Pre-Rolls 5pk 2.5g|Pre-Rolls',
      'Jeeter|Haze Quad Infused Pre-Roll 1g|Pre-Rolls; Jeeter|Haze Quad Infused Pre-Roll 0.5g|Pre-Rolls',
    ),
    10: multi(
      '3 for $27',
      'Jeeter|Haze Quad Infused Pre-Roll 1g|Pre-Rolls',
      'Jeeter|Haze Quad Infused Pre-Roll 2g|Pre-Rolls; Jeeter|Haze Cartridge 1g|Vapes',
    ),
    11: bogo(
      B1G1,
      'North Coast|Haze Infused Donut 2.5g|Pre-Rolls',
      'North Coast|Haze Infused Pre-Roll 1g|Pre-Rolls',
    ),
    12: multi(
      '3 for $13',
      'Smokiez|Peach 1:1 CBD Gummies 200mg|Edibles',
      'Smokiez|Peach Gummies 200mg|Edibles',
    ),
    13: bogo(
      B2G1,
      'Hi-Lo|Lime Live Resin Gummies 200mg|Edibles',
      'Hi-Lo|Lime Live Rosin Gummies 200mg|Edibles',
    ),
    14: sale(
      '30% off',
      'Seed Junky|Haze 3.5g|Flower; Seed Junky|Haze Pre-Roll 1g|Pre-Rolls',
      `Seed Junky|Haze (Deli) 3.5g|Flower; ${BUD}`,
    ),
    15: sale('40% off', 'Jointman|Haze Pre-Roll 1g|Pre-Rolls', JOINT),
    16: sale(
      '25% off',
      'Flower Power|Haze Rosin Donut 1g|Pre-Rolls',
      `Flower Power|Frozen Berries x Z Animals Rosin Donut 1g|Pre-Rolls; ${BUD}`,
    ),
    17: sale(
      '30% off',
      'Clout King|Haze Prepack 3.5g|Flower',
      'Clout King|Haze Smalls Prepack 3.5g|Flower; Clout King|Haze Prepack 7g|Flower; Clout King|Haze Deli 3.5g|Flower',
    ),
    18: bogo(
      B2G1,
      'Dank and Disorderly|Haze Prepack 14g|Flower',
      'Dank and Disorderly|Haze Prepack 3.5g|Flower; Dank Farms|Haze 14g|Flower',
    ),
    19: sale('25% off', '', ALL),
    20: sale('conditional'),
    21: sale(
      '50% off',
      'Jeeter|Haze Cartridge 1g|Vapes; Jeeter|Haze Disposable 2g|Vapes',
      `Jeeter|Haze Pre-Roll 1g|Pre-Rolls; ${CART}`,
    ),
    22: sale(
      '40% off',
      'Cloud King|Haze 3.5g|Flower',
      'Clout King|Haze 3.5g|Flower; Cloud Cover|King Louis 3.5g|Flower',
    ),
    23: sale('30% off', 'Super Dope|Haze 3.5g|Flower', 'Super Dope|Haze Disposable 2g|Vapes'),
    24: sale('40% off', 'Pressure Pack|Haze 3.5g|Flower', 'Pressure Pack|Haze Deli 3.5g|Flower'),
    25: sale('conditional'),
    26: sale(
      '30% off',
      'Monopoly Melts|Haze Hash Hole 2g|Pre-Rolls',
      'Monopoly Melts|Fractal Haze Hash Hole 2g|Pre-Rolls; Monopoly Melts|Pressure Pack Haze Hash Hole 2g|Pre-Rolls; Monopoly Melts|Haze Live Rosin 1g|Concentrates',
      on(3, 6),
    ),
    27: sale(
      '30% off',
      'STIIIZY|Haze Infused Flower 7g|Flower',
      'STIIIZY|Haze 7g|Flower; STIIIZY|Haze Pod 1g|Vapes',
      on(6),
    ),
    28: sale(
      '40% off',
      'Monopoly Melts|Lime Gummies 200mg|Edibles; Monopoly Melts|Haze Live Rosin 1g|Concentrates; Monopoly Melts|Haze Disposable 0.5g|Vapes',
      `Monopoly Melts|Haze Rosin Hash Hole 2g|Pre-Rolls; ${CART}; Acme|Haze Live Rosin 1g|Concentrates`,
      on(3, 6),
    ),
    29: sale('50% off', 'Armada|Haze Cartridge 1g|Vapes', CART, on(4)),
    30: sale('unclear'),
    31: sale(
      '30% off',
      'Jointman|Haze Live Resin 5g|Concentrates',
      'Jointman|Haze Live Resin 1g|Concentrates',
    ),
    32: bogo(
      'Buy 2, get 2 free',
      'RISE|Transdermal Patch 20mg|Topicals; Suno|Transdermal Patch 20mg|Topicals',
      'RISE|RSO Syringe 1g|Concentrates; Acme|Transdermal Patch 20mg|Topicals',
    ),
    33: bogo(B2G1, 'Nibblez|Lime Gummies 200mg|Edibles', GUMMY, during('10-19', '10-31')),
    34: sale('40% off', 'Clout King|Haze 3.5g|Flower', BUD, during('10-31', '10-31')),
    35: sale('50% off', 'Jeeter|Haze Cartridge 1g|Vapes', CART, during('10-31', '11-01')),
    36: bogo(B2G1, 'Stickee Ickee|Haze Pre-Roll 1g|Pre-Rolls; Nibblez|Lime Gummies 200mg|Edibles', ALL),
    37: sale('50% off', 'Emerald Canning|Cola Drink 100mg|Edibles', ALL),
    38: sale('40% off', 'Pressure Pack|Haze 3.5g|Flower', 'Pressure Pack|Haze Deli 3.5g|Flower'),
    39: sale(
      '40% off',
      'Pressure Pack|Haze 3.5g|Flower',
      'Pressure Pack|Haze Deli 3.5g|Flower',
      during('10-29', '10-31'),
    ),
    40: sale('15% off', GUMMY, BUD, on(1)),
    41: sale('15% off', ALL, GEAR, on(2)),
    42: sale('15% off', `${WAX}; ${CART}`, `${BUD}; ${GEAR}`, on(3)),
    43: sale('20% off', 'Frosty Trees|Haze 3.5g|Flower', ALL, on(5)),
    44: sale('15% off', JOINT, BUD, on(6)),
    45: happy('20% off', ALL, GEAR, { weekdays: [1, 2, 3, 4], hours: [9, 11] }),
    46: sale('unclear', '', '', on(3)),
    47: sale('conditional', '', '', on(4)),
    48: sale('conditional', '', '', on(6)),
    49: multi(
      '3 for $305',
      'Freshy Fine|Haze Flower Jar 14g|Flower',
      'Freshy Fine|Haze Flower Jar 3.5g|Flower',
    ),
    50: multi('3 for $210', 'Doja|Haze Smalls 7g|Flower', 'Doja|Haze 7g|Flower'),
    51: happy('15% off', ALL, GEAR, { hours: [9, 14] }),
    52: sale('conditional'),
    53: sale(
      '$80 each',
      'Carbon|Haze 28g|Flower; High Life|Haze 28g|Flower; Leela|Haze 28g|Flower',
      'Carbon|Haze 14g|Flower; Acme|Haze 28g|Flower',
    ),
    54: sale(
      '$10 each',
      'Lume|Effect Sleep Gummies 100mg|Edibles',
      `Lume|Peach Gummies 100mg|Edibles; ${GUMMY}`,
    ),
    55: sale(
      '25% off',
      'Lume|Haze Premium Grind 28g|Flower',
      'Lume|Haze Premium Grind 14g|Flower; Lume|Haze 28g|Flower',
    ),
    56: sale(
      '$20 each',
      'Lume|Haze Live Rosin 1g|Concentrates; Lume|Haze Live Rosin Cartridge 0.5g|Vapes',
      `Lume|Haze Cartridge 1g|Vapes; Lume|Live Rosin Gummies 100mg|Edibles; ${CART}`,
    ),
    57: sale(
      '$2.50 each',
      'Rocket|Lime Gummies 200mg|Edibles',
      `Rocket|Lime Gummies 100mg|Edibles; ${GUMMY}`,
    ),
    58: sale('$19 each', 'Lume|Cryo Infused Grind 14g|Flower', 'Lume|Cryo Infused Grind 28g|Flower'),
    59: multi('5 for $10', 'Myzypps|Haze Pre-Roll 1g|Pre-Rolls', JOINT),
    60: bogo('conditional', '', '', during('10-19', '11-16')),
    61: bogo(B2G1, 'Acme|Milk Chocolate Bar 200mg|Edibles', `${GUMMY}; Acme|Chocolate Haze 3.5g|Flower`),
    62: sale('20% off', 'Party Favors|Haze Disposable 3g|Vapes', 'Party Favors|Haze Disposable 1g|Vapes'),
    63: multi('5 for $25', '', `${JOINT}|12`),
    64: multi('3 for $33', 'Galenas|Haze Cartridge 1g|Vapes', `Galenas|Haze 3.5g|Flower; ${CART}`),
    65: bogo(
      B1G1,
      'Keef|Purple Passion Soda 100mg|Edibles; Keef|Blue Razz Soda 100mg|Edibles',
      'Keef|Root Beer Soda 100mg|Edibles; Acme|Blue Razz Gummies 200mg|Edibles',
    ),
    66: multi(
      '5 for $25',
      'Party Favors|Haze 510 Cartridge 1g|Vapes',
      'Party Favors|Haze Disposable 3g|Vapes',
    ),
    67: multi(
      '2 for $45',
      'Humblebee|Haze Live Resin 2g|Concentrates',
      'Humblebee|Haze Live Resin 1g|Concentrates',
    ),
    68: multi('7 for $29', 'Sky High|Haze Cartridge 1g|Vapes', CART),
    69: bogo(
      B2G1,
      'Grown Rogue|Haze Pre-Roll 1g|Pre-Rolls; New Lyfe|Haze Pre-Roll 1g|Pre-Rolls',
      `Grown Rogue|Haze 3.5g|Flower; ${JOINT}`,
    ),
    70: multi(
      '3 for $40',
      'Society C|Haze Liquid Diamond Disposable 2g|Vapes',
      'Society C|Haze Live Resin Disposable 2g|Vapes',
    ),
    71: sale('$6 off', 'Acme|Haze Top Shelf 3.5g|Flower|12', `Acme|Kush Top Shelf 3.5g|Flower|30; ${BUD}|12`),
    72: bogo('Buy 1, get 1 at 50% off', 'Shattered Thoughts|Lime Gummies 200mg|Edibles', GUMMY),
    73: sale(
      '$3 off',
      'Xtra Premium|Haze 510 Cartridge 2g|Vapes',
      'Xtra Premium|Haze 510 Cartridge 1g|Vapes; Xtra Premium|Haze Disposable 2g|Vapes',
    ),
    74: bogo(
      'Buy 2, get 1 at 75% off',
      'Spyder Legs|Haze Infused Pre-Roll 5 Pack 2.5g|Pre-Rolls',
      `Spyder Legs|Haze Infused Pre-Roll 1g|Pre-Rolls; ${JOINT}`,
    ),
    75: multi(
      '6 for $20',
      'Stickee|Haze Infused Pre-Roll 1.2g|Pre-Rolls',
      'Stickee|Haze Pre-Roll 1g|Pre-Rolls',
    ),
    76: bogo('conditional', '', '', on(1)),
    77: bogo(B1G1, 'Acme|Haze Deli 3.5g|Flower', `${BUD}; Acme|Haze Deli 7g|Flower`, on(3)),
    78: sale('unclear'),
    79: bogo(B1G1, 'Thunder Canna|Lime Gummies 200mg|Edibles', GUMMY),
    // The title says Fridays and Saturdays, and the sentence only Fridays.
    80: sale(
      '15% off',
      'Acme|Haze Infused Pre-Roll 1g|Pre-Rolls',
      `Jeeter|Haze Infused Pre-Roll 1g|Pre-Rolls; ${JOINT}`,
      on(5),
    ),
    81: sale(
      '$35 each',
      'Acme|Wumpa Fruit Deli Fresh Flower 28g|Flower',
      'Acme|Wumpa Fruit Deli Fresh Flower 14g|Flower; Acme|Haze Deli Fresh Flower 28g|Flower',
    ),
    82: bogo(
      'Buy 1, get 1 for $0.01',
      'KSHN|Mint Pouches 100mg|Edibles',
      `KSHN|Lime Gummies 100mg|Edibles; ${GUMMY}`,
      during('10-12', '10-31'),
    ),
    83: multi(
      '2 for $50',
      'Dragonfly|Haze 28g|Flower; Oceana Gardens|Haze 28g|Flower; OG Farms|Haze 28g|Flower',
      'Dragonfly|Haze 3.5g|Flower; Acme|Haze 28g|Flower',
    ),
  },
  'names-and-offers.tsv': {
    17: multi('2 for $160', 'Acme|Haze 28g|Flower|90', 'Acme|Kush 28g|Flower|125; Acme|Haze 14g|Flower|90'),
    18: multi('2 for $230', 'Acme|Kush 28g|Flower|125', 'Acme|Haze 28g|Flower|175'),
    19: multi('10 for $70', `${CART}|7.50`, `Acme|Kush Cartridge 1g|Vapes|25; ${GUMMY}|7.50`),
    20: multi(
      '3 for $84',
      'Acme|Haze Pre-Packed 3.5g|Flower|30',
      'Acme|Kush Pre-Packed 3.5g|Flower|45; Acme|Haze Deli 3.5g|Flower|30',
    ),
    21: multi('4 for $20', `${GUMMY}|6`, `Acme|Lime Gummies 200mg|Edibles|15; ${JOINT}|6`),
  },
};
