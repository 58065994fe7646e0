import { MONOGRAPHS } from '@penside/content';

import { loadDownloadedContent } from '@/db/downloadedContent';
import { createReference, findMonograph } from '@/domain/reference';

import { refreshContent } from './refreshContent';
import { createFakePhone, type FakePhone } from '../../test/support/fakePhone';

const [BUNDLED] = MONOGRAPHS;

let phone: FakePhone;

/** Refreshes from a server at version that sends the first monograph with changes, or nothing. */
async function refreshFrom(version: number, changes?: object) {
  const monographs = changes ? [{ ...BUNDLED, version, isRetired: false, ...changes }] : [];
  const fetchContent = jest
    .fn()
    .mockResolvedValue({ version, monographs, drugs: [], protocolNotes: [] });
  await refreshContent({ ...phone.context, api: { ...phone.context.api, fetchContent } });
  return fetchContent;
}

async function loadTitle() {
  return findMonograph(
    createReference(await loadDownloadedContent(phone.context.database)),
    BUNDLED.id,
  )?.title;
}

beforeEach(async () => {
  phone = await createFakePhone();
  await refreshFrom(50, { title: 'Corrected' });
});

it('lets a downloaded item override the bundled one', async () => {
  expect(await loadTitle()).toBe('Corrected');
});

it('asks only for what is newer than the cache', async () => {
  expect((await refreshFrom(51)).mock.calls).toEqual([[50]]);
});

it('does not replace an item with an older version of it', async () => {
  await refreshFrom(60, { title: 'Older', version: 10 });

  expect(await loadTitle()).toBe('Corrected');
});

it('hides a retired item although it is bundled', async () => {
  await refreshFrom(60, { isRetired: true });

  expect(await loadTitle()).toBeUndefined();
});

it('fetches from 0 and replaces the cache when the server was rebuilt', async () => {
  const fetchContent = await refreshFrom(3, { title: 'Rebuilt' });

  expect(fetchContent.mock.calls).toEqual([[50], [0]]);
  expect(await loadTitle()).toBe('Rebuilt');
});
