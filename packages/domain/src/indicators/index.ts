export * from './catalogue';
export * from './endpoints';
export * from './records';
export * from './series';
