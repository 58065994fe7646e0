export * from './clinical';
export * from './drug';
export * from './monograph';
export * from './question';
