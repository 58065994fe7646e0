import type { ActionContext } from '@/actions/context';
import { loadSettings, saveSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';

import { useActionContext } from './AppContext';
import { definePreloadedQuery, type PreloadedQuery, usePreloadedData } from './queryClient';
import { useAction } from './records';

export const SETTINGS_KEY = ['settings'];

/** A function receives the stored settings, so that quick successive changes all apply. */
type SettingsChange = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export function defineSettingsQuery({ database, locale }: ActionContext): PreloadedQuery<Settings> {
  return definePreloadedQuery(SETTINGS_KEY, () => loadSettings(database, locale));
}

export function useSettings(): Settings {
  return usePreloadedData(defineSettingsQuery(useActionContext()));
}

export function useSaveSettingsMutation(): (change: SettingsChange) => Promise<void> {
  return useAction(
    ({ database, locale }, change: SettingsChange) =>
      database.runTransaction(async (transaction) =>
        saveSettings(
          transaction,
          typeof change === 'function' ? change(await loadSettings(transaction, locale)) : change,
        ),
      ),
    [SETTINGS_KEY],
  );
}
