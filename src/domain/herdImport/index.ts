export { assertImportSize, parseHerdTable } from './parseHerdTable';
export { planImport } from './planImport';
export { readHerdTable } from './readHerdTable';
export * from './types';
