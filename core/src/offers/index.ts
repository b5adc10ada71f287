export * from './offer';
export * from './schedule';
export * from './terms';
