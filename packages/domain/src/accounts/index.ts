export * from './access';
export * from './links';
export * from './members';
export * from './passwords';
export * from './privacy';
export * from './session';
export * from './subscription';
