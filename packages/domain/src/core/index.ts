export * from './days';
export * from './endpoint';
export * from './errors';
export * from './money';
export * from './municipality';
export * from './sources';
export * from './subscription';
export * from './text';
