import { type Monograph, monographSchema } from '@penside/contract';

import digestive from '../data/monographs/digestive.json';
import lameness from '../data/monographs/lameness.json';
import mastitis from '../data/monographs/mastitis.json';
import metabolic from '../data/monographs/metabolic.json';
import parasitic from '../data/monographs/parasitic.json';
import reproductive from '../data/monographs/reproductive.json';
import respiratory from '../data/monographs/respiratory.json';

export const MONOGRAPHS: Monograph[] = monographSchema
  .array()
  .parse([
    ...respiratory,
    ...digestive,
    ...reproductive,
    ...lameness,
    ...mastitis,
    ...metabolic,
    ...parasitic,
  ]);
