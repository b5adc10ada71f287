export * from './facts';
export * from './read-item';
