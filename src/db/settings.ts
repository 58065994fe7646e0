import { getDefaultSettings, type Settings, settingsSchema } from '@/domain/settings';
import type { Locale } from '@/services/services';

import type { SqlExecutor } from './database';

/** A setting that was never saved has its default for the phone's region. */
export async function loadSettings(executor: SqlExecutor, locale: Locale): Promise<Settings> {
  const rows = await executor.getAll<{ name: string; json: string }>(
    'SELECT name, json FROM settings',
  );
  const savedSettings = Object.fromEntries(
    rows.map(({ name, json }) => [name, JSON.parse(json) as unknown]),
  );
  return settingsSchema.parse({ ...getDefaultSettings(locale.getRegionCode()), ...savedSettings });
}

export async function saveSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const entries = Object.entries(changes);
  await executor.run(
    `REPLACE INTO settings (name, json) VALUES ${entries.map(() => '(?, ?)').join(', ')}`,
    entries.flatMap(([name, value]) => [name, JSON.stringify(value)]),
  );
}
