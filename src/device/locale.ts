import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/services/services';

export const locale: Locale = {
  getRegionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
