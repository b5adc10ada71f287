export * from './coverage';
export * from './offer';
export * from './read-offer';
export * from './schedule';
export * from './terms';
