import { z } from 'zod';

import { animalFormValuesSchema } from './forms/animalForm';
import { instantSchema } from './time';
import { TEMPERATURE_UNITS, WEIGHT_UNITS } from './units';

export const MAX_LEAD_TIME_HOURS = 24;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LABEL_REGIONS = ['US', 'other'] as const;

/** The settings that a backup carries to another phone. */
export const preferencesSchema = z.object({
  leadTimeHours: z.int().min(0).max(MAX_LEAD_TIME_HOURS),
  nickname: z.string(),
  weightUnit: z.enum(WEIGHT_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  appearance: z.enum(APPEARANCES),
  labelRegion: z.enum(LABEL_REGIONS),
  usesNumberPad: z.boolean(),
  collapsedSectionKeys: z.array(z.string()),
  readNoteIds: z.array(z.string()),
  checkedPreventionKeys: z.array(z.string()),
});

export const settingsSchema = preferencesSchema.extend({
  isContributing: z.boolean(),
  district: z.string(),
  lastBackupAt: instantSchema.nullable(),
  hasRequestedNotifications: z.boolean(),
  /** The animal form as it stood when the camera opened, since Android can kill the app then. */
  animalDraft: z
    .object({ animalId: z.string().optional(), values: animalFormValuesSchema })
    .nullable(),
  contentVersion: z.int(),
  contentCheckedAt: instantSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(regionCode: string | null): Settings {
  return {
    leadTimeHours: 2,
    nickname: '',
    weightUnit: 'kg',
    temperatureUnit: '°C',
    appearance: 'system',
    labelRegion: regionCode === 'US' ? 'US' : 'other',
    usesNumberPad: false,
    collapsedSectionKeys: [],
    readNoteIds: [],
    checkedPreventionKeys: [],
    isContributing: false,
    district: '',
    lastBackupAt: null,
    hasRequestedNotifications: false,
    animalDraft: null,
    contentVersion: 0,
    contentCheckedAt: null,
  };
}
