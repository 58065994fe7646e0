import { type Question, questionSchema } from '@penside/contract';

import digestive from '../data/questions/digestive.json';
import lameness from '../data/questions/lameness.json';
import mastitis from '../data/questions/mastitis.json';
import metabolic from '../data/questions/metabolic.json';
import parasitic from '../data/questions/parasitic.json';
import reproductive from '../data/questions/reproductive.json';
import respiratory from '../data/questions/respiratory.json';

export const QUESTIONS: Question[] = questionSchema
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
