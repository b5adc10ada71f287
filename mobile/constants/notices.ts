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
    body: 'The app is for adults, and covers only licensed Michigan dispensaries.',
  },
  informationOnly: {
    icon: 'information-circle',
    title: 'Information only',
    body: 'We sell nothing, take no orders and hold no inventory.',
  },
  noAffiliation: {
    icon: 'unlink',
    title: 'Independent',
    body: 'We are not affiliated with any dispensary, brand or menu provider.',
  },
  tax: {
    icon: 'receipt',
    title: 'Prices are before tax',
    body: 'Menu prices come before Michigan’s 10% excise tax and 6% sales tax, and a price with tax is an estimate. Stores may change prices at any time, so confirm on the store’s menu.',
  },
  privacy: {
    icon: 'lock-closed',
    title: 'No account, no ads, no trackers',
    body: 'Your chat and settings are stored on this device. To find prices, the app sends our server your question, your search area and a random install id that limits requests. Your position is read only when you tap “Use my location”, and is rounded to about 100 meters first. On a phone, Apple or Google draws the map.',
  },
  responsibleUse: {
    icon: 'heart',
    title: 'Use responsibly',
    body: 'Never drive after using cannabis. Start with a low dose, give an edible two hours to work, and keep products locked away from children and pets.',
  },
} satisfies Record<string, Notice>;

export const CREDITS = [
  {
    what: 'Store licenses',
    source: 'Michigan Cannabis Regulatory Agency',
    url: 'https://www.michigan.gov/cra',
  },
  { what: 'ZIP codes and towns', source: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
  {
    what: 'Michigan’s outline',
    source: '© OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    what: 'Roads on the browser map',
    source: 'Natural Earth, public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    what: 'Shoreline on the browser map',
    source: 'GSHHG, LGPL 3.0 or later',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
  },
  {
    what: 'Counties on the browser map',
    source: 'us-atlas, ISC',
    url: 'https://github.com/topojson/us-atlas',
  },
];
