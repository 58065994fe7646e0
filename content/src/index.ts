export { DRUGS } from './drugs';
