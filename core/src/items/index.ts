export * from './facts';
export * from './read-item';
export { canonicalSize } from './size-text';
