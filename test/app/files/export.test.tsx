import { DAY_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { buildPickedFile } from '../../support/fakeFiles';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import { expectText, launchApp, pressControls, relaunchApp } from '../../support/screenActions';

let phone: FakePhone;

function readSharedFile() {
  return String(phone.files.sharedFiles.at(-1)?.content);
}

beforeEach(async () => {
  phone = await createFakePhone();
  const animal = await phone.addAnimal({ name: '<b>Bess</b>' });
  await phone.addTreatment(animal, { lotNumber: 'L77', givenBy: 'JM' });
  await phone.addTreatment(animal, { drugName: 'Old drug', givenAt: NOW - 40 * DAY_MS });
  await phone.addTreatment(await phone.addAnimal({ tag: 'B-7', name: '=1+1', penGroup: 'Yard' }), {
    milkHours: null,
  });
  await launchApp(phone);
  await pressControls('More', /^Settings/);
});

describe('CSV', () => {
  beforeEach(() => pressControls(/^Data export/));

  it.each(['animals', 'cases', 'examinations', 'treatments'])('shares the %s', async (name) => {
    await pressControls(new RegExp(`^${name}`, 'i'));

    expect(phone.files.sharedFiles[0].fileName).toBe(`penside-${name}-2027-01-08.csv`);
    expect(readSharedFile()).toMatch(/^\uFEFFTag,/);
  });

  it('neutralizes a formula', async () => {
    await pressControls(/^Animals/);

    expect(readSharedFile()).toContain(`"'=1+1"`);
  });

  it('writes a milk time that is not established as words, never as a blank', async () => {
    await pressControls(/^Treatments/);

    expect(readSharedFile()).toMatch(
      /^B-7,.*,No milk time established,,,No milk time established,28,2027-02-05 09:40,/m,
    );
  });
});

describe('PDF', () => {
  it('prints the do-not-ship list in the screens’ words', async () => {
    await pressControls(/^Data export/, /^Do-not-ship list/, 'Share as PDF');

    expect(readSharedFile()).toMatch(
      /A-101.*Milk safe from.*Mon 11 Jan 2027, 09:40.*B-7.*No milk time established/s,
    );
  });

  it.each([/^Do-not-ship list/, /^Treatment record/])(
    'limits %s to the chosen pens',
    async (documentName) => {
      await pressControls(/^Data export/, documentName, 'Yard', 'Share as PDF');

      expect(readSharedFile()).toContain('B-7');
      expect(readSharedFile()).not.toContain('A-101');
    },
  );

  it('prints the lot and who gave it, for the doses in the date range only', async () => {
    await pressControls(/^Data export/, /^Treatment record/, 'Share as PDF');

    expect(readSharedFile()).toMatch(/By JM.*Lot L77/s);
    expect(readSharedFile()).not.toContain('Old drug');
  });

  it('prints an animal’s whole history, with its name as plain text', async () => {
    await pressControls('Herd', /^A-101,/, 'Share history as PDF');

    expect(readSharedFile()).toMatch(/&#60;b&#62;Bess.*Old drug/s);
    expect(readSharedFile()).not.toContain('<b>Bess');
  });
});

describe('backup', () => {
  beforeEach(() => pressControls(/^Backup and restore/, 'Make a backup'));

  it('shows in Settings when the last one was made', async () => {
    await pressControls('Back');

    await expectText('Last made today, 09:40');
  });

  it('says what a restore will replace', async () => {
    phone.files.pickedFile = buildPickedFile(readSharedFile());
    await pressControls('Choose a backup file');

    await expectText(/^It replaces what is on this phone: 2 animals, 0 cases, 3 treatments/);
  });

  it('restores from the fresh-install screen, and plans the reminders', async () => {
    const newPhone = await createFakePhone();
    newPhone.notifier.permission = 'granted';
    newPhone.files.pickedFile = buildPickedFile(readSharedFile());
    await relaunchApp(newPhone);
    await pressControls('Restore a backup', 'Choose a backup file', 'Restore');

    await expectText('animals must not ship');
    expect(newPhone.notifier.listPending()).toHaveLength(4);
  });

  it('refuses a file from a newer version', async () => {
    phone.files.pickedFile = buildPickedFile(
      readSharedFile().replace('"version":1', '"version":2'),
    );
    await pressControls('Choose a backup file');

    await expectText(/made by a newer version of Penside/);
  });
});
