export * from './payees';
export * from './records';
