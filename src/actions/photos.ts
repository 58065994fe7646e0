import { Mutex } from 'async-mutex';

import { listPhotoFileNames } from '@/db/animals';

import type { ActionContext } from './context';

// Without it, one write's clean-up could delete a photo that another has yet to commit.
const photoMutex = new Mutex();

async function deleteUnreferencedPhotos({ database, photoStore }: ActionContext): Promise<void> {
  const referencedFileNames = new Set(await listPhotoFileNames(database));
  for (const fileName of await photoStore.listFileNames()) {
    if (!referencedFileNames.has(fileName)) await photoStore.deletePhoto(fileName);
  }
}

/**
 * Runs a write that adds or drops photos, then deletes the files that no row names: the old ones
 * after a commit, the staged ones after a failure.
 */
export function runPhotoWrite<Result>(
  context: ActionContext,
  write: () => Promise<Result>,
): Promise<Result> {
  // A failed clean-up must not report a committed write as failed. The next one repeats it.
  return photoMutex.runExclusive(() =>
    write().finally(() => Promise.allSettled([deleteUnreferencedPhotos(context)])),
  );
}
