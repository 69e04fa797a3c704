export * from './account';
export * from './drivers';
export * from './expenses';
export * from './overrides';
export * from './reports';
export * from './today';
export * from './trips';
export * from './vehicles';
