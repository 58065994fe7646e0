import { readFileSync } from 'node:fs';
import path from 'node:path';

import { restoreBackup } from '@/actions/restoreBackup';
import { countBackupRecords } from '@/db/backupTables';
import { loadSettings } from '@/db/settings';
import { listTreatedAnimals } from '@/db/treatments';
import { getHerdWithdrawals } from '@/domain/herdWithdrawals';
import { formatRestrictions } from '@/domain/withdrawalText';

import { NOW } from '../support/builders';
import { buildPickedFile } from '../support/fakeFiles';
import { createFakePhone } from '../support/fakePhone';

// These files were written by release 1.0.0 and hold the same records. Never regenerate them.
function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/release-1.0.0', fileName));
}

async function openBackup() {
  const phone = await createFakePhone();
  await restoreBackup(phone.context, buildPickedFile(readFixture('backup.jsonl')), jest.fn());
  return phone;
}

describe.each([
  ['phone database', () => createFakePhone(readFixture('penside.db'))],
  ['backup file', openBackup],
])('the %s of release 1.0.0', (_format, openPhone) => {
  it('opens with every record', async () => {
    const { context } = await openPhone();

    expect(await countBackupRecords(context.database)).toEqual({
      photo: 1,
      animal: 12,
      case: 6,
      examination: 5,
      course: 1,
      treatment: 6,
      task: 8,
      report: 1,
      drillAttempt: 1,
    });
  });

  it('keeps its settings', async () => {
    const { context } = await openPhone();

    expect(await loadSettings(context.database, context.locale)).toMatchObject({
      weightUnit: 'lb',
      leadTimeHours: 6,
    });
  });

  it('holds the same animals until the same times', async () => {
    const { context } = await openPhone();
    const entries = getHerdWithdrawals(
      await listTreatedAnimals(context.database, NOW),
      NOW,
    ).values();
    const restrictionsByTag = Object.fromEntries(
      Array.from(entries, ({ animal, withdrawal }) => [
        animal.tag,
        formatRestrictions(withdrawal, { now: NOW, uses24HourClock: true }),
      ]),
    );

    expect(restrictionsByTag).toEqual({
      'A-101': ['Milk safe from Sun 10 Jan, 08:14', 'Meat safe from Wed 3 Feb, 08:14'],
      'A-117': ['Milk safe from Fri 8 Jan, 13:40', 'Meat safe from Mon 11 Jan, 01:40'],
      'A-130': ['Meat held: 2 doses still to give'],
      'CH-5': ['Milk held: Until after calving', 'Meat safe from Fri 15 Jan, 09:40'],
      'H-18': ['Milk not for sale: No milk time established'],
      '811': ['Meat safe from Wed 13 Jan, 09:40'],
    });
  });
});
