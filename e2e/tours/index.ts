export * from './dosing';
export * from './herd';
export * from './online';
export * from './records';
export * from './states';
export * from './today';
