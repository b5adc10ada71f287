export * from './parsed';
export * from './question';
export * from './read-question';
