export * from './flag';
export * from './rule';
