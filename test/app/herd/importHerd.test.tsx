import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildPickedFile } from '../../support/fakeFiles';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import { expectText, findControl, launchApp, pressControls } from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../fixtures/herd-files', fileName));
}

async function previewFile(content: string | Uint8Array) {
  phone.files.pickedFile = buildPickedFile(content);
  await pressControls('Import a herd list', 'Choose a file');
}

describe('on a fresh install', () => {
  beforeEach(() => launchApp(phone));

  it('imports a clean file into the herd list', async () => {
    await previewFile(readFixture('clean.csv'));
    await pressControls('Import 14 animals');

    await expectText(/^14 animals · 9 pens/);
  });

  it('adds nothing when the same file is imported again', async () => {
    await previewFile(readFixture('clean.csv'));
    await pressControls('Import 14 animals', 'More options');
    await previewFile(readFixture('clean.csv'));

    expect(await findControl('Import 0 animals')).toBeDisabled();
  });

  it('does not import while a question is unanswered', async () => {
    await previewFile(readFixture('ambiguous.csv'));
    await pressControls('Day first');

    expect(await findControl('Answer the questions first')).toBeDisabled();
  });

  it('applies the answers about date order and weight unit', async () => {
    await previewFile(readFixture('ambiguous.csv'));
    await pressControls('Day first', 'lb', 'Import 3 animals');

    expect(
      phone.selectRows(
        "SELECT birthDate, round(weightKg, 1) AS weightKg FROM animals WHERE tag = 'B-1'",
      ),
    ).toEqual([{ birthDate: '2026-07-06', weightKg: 140.6 }]);
  });

  it('lists a skipped value by row and column', async () => {
    await previewFile(readFixture('ambiguous.csv'));

    await expectText('Row 4 · DOB · “DNC”');
  });

  it('imports a column that the user reassigns', async () => {
    await previewFile('Tag,Sex,Called\nA-1,F,Bess');
    await pressControls(/^Name/, 'Called', 'Import 1 animal');

    expect(phone.selectRows('SELECT name FROM animals')).toEqual([{ name: 'Bess' }]);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const readBytes = jest.fn();
    phone.files.pickedFile = { name: 'large.csv', sizeBytes: 30_000_000, readBytes };
    await pressControls('Import a herd list', 'Choose a file');

    await expectText(/20 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('with a registered animal in the file', () => {
  const selectRegistered = () =>
    phone.selectRows("SELECT penGroup, weightKg FROM animals WHERE tag = 'A-101'");

  beforeEach(async () => {
    await phone.addAnimal({ weightKg: 500 });
    await launchApp(phone);
    await pressControls('Herd', 'More options');
    await previewFile('Tag,Sex,Pen,Weight (kg)\na-101,F,Yard,540\nB-7,F,Yard,300');
  });

  it('leaves it unchanged by default', async () => {
    await pressControls('Import 1 animal');

    expect(selectRegistered()).toEqual([{ penGroup: 'Pen 3', weightKg: 500 }]);
  });

  it('updates its pen and weight on request', async () => {
    await pressControls('Update pen and weight', 'Import 2 animals');

    expect(selectRegistered()).toEqual([{ penGroup: 'Yard', weightKg: 540 }]);
  });
});
