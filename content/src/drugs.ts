import { type Drug, drugSchema } from '@penside/contract';

import formulary from '../data/formulary.json';

export const DRUGS: Drug[] = drugSchema.array().parse(formulary);
