export { BCS_GUIDE, type BcsGuideEntry } from './bcsGuide';
export { DRUGS } from './drugs';
export { MONOGRAPHS } from './monographs';
export { QUESTIONS } from './questions';
