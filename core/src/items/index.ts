export { CANNABINOID } from './amounts';
export { nameParts } from './card-name';
export * from './facts';
export * from './read-item';
export { canonicalSize } from './size-text';
export { plainText } from './wording';
