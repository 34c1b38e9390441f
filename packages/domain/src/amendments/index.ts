export * from './authors';
export * from './rules';
export * from './schemas';
