import * as dosing from './dosing';
import * as herd from './herd';
import * as online from './online';
import * as records from './records';
import * as states from './states';
import * as today from './today';
import type { Tour } from './tour';

export const TOURS: Record<string, Tour> = {
  ...dosing,
  ...herd,
  ...online,
  ...records,
  ...states,
  ...today,
};
