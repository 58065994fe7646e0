import type { ActionContext } from '@/actions/context';
import { deleteDownloadedContent, saveDownloadedContent } from '@/db/downloadedContent';
import { loadSettings, saveSettings } from '@/db/settings';

/** Applies the server's newer content in one transaction. A rejection leaves the cache as it was. */
export async function refreshContent({
  database,
  api,
  clock,
  locale,
}: ActionContext): Promise<void> {
  const { contentVersion } = await loadSettings(database, locale);
  const response = await api.fetchContent(contentVersion);
  const isServerRebuilt = response.version < contentVersion;
  const update = isServerRebuilt ? await api.fetchContent(0) : response;

  await database.runTransaction(async (transaction) => {
    if (isServerRebuilt) await deleteDownloadedContent(transaction);
    await saveDownloadedContent(transaction, update);
    await saveSettings(transaction, {
      contentVersion: update.version,
      contentCheckedAt: clock.getNow(),
    });
  });
}
