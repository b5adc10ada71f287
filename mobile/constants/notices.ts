import type { IconName } from '@/components/ui/icon';

export interface Notice {
  icon: IconName;
  title: string;
  body: string;
}

export const NOTICES = {
  adultsOnly: {
    icon: 'id-card',
    title: 'Adults 21 and older',
    body: 'It covers licensed Michigan dispensaries, and is meant for adults only.',
  },
  informationOnly: {
    icon: 'information-circle',
    title: 'Information only',
    body: 'It sells nothing, takes no orders and holds no inventory.',
  },
  noAffiliation: {
    icon: 'unlink',
    title: 'Independent',
    body: 'It is not affiliated with any dispensary, brand or menu provider.',
  },
  tax: {
    icon: 'receipt',
    title: 'Prices are before tax',
    body: 'Menu prices come before Michigan’s 10% excise tax and 6% sales tax, and a price with tax is an estimate. Stores may change prices at any time, so confirm on the store’s menu.',
  },
  privacy: {
    icon: 'lock-closed',
    title: 'No account, no ads, no trackers',
    body: 'Your chat and settings are stored on this device. To find prices, the app sends its own server your question, your search area and a random install id that limits requests. Your position is read only when you tap “Use my location”, and is rounded to about 100 m first. On a phone, Apple or Google draws the map.',
  },
  responsibleUse: {
    icon: 'heart',
    title: 'Use responsibly',
    body: 'Never drive after using cannabis. Start with a low dose, give an edible two hours to work, and keep products locked away from children and pets.',
  },
} satisfies Record<string, Notice>;

export const CREDITS: Notice = {
  icon: 'library',
  title: 'Data credits',
  body: [
    'Prices: each store’s public menu.',
    'Licenses: Michigan Cannabis Regulatory Agency.',
    'ZIP codes and towns: GeoNames (CC BY 4.0).',
    'Michigan’s outline: © OpenStreetMap contributors (ODbL).',
    'Browser map: roads from Natural Earth (public domain), shoreline from GSHHG (LGPL 3.0 or later), counties from us-atlas (ISC).',
  ].join('\n'),
};
