import { assert, asyncProperty, jsonValue, nat, uint8Array } from 'fast-check';

import { loadSettings } from '@/db/settings';
import { UserError } from '@/domain/errors';

import { closeCase } from './cases';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';
import { insertDemoHerd, insertFeaturedAnimals } from '../../dev/demo/demoHerd';
import { buildPickedFile } from '../../test/support/fakeFiles';
import { createFakePhone, type FakePhone } from '../../test/support/fakePhone';
import { dumpTables } from '../../test/support/sqlJsConnection';

let source: FakePhone;
let target: FakePhone;

async function createBackupText() {
  await createBackup(source.context, jest.fn());
  return String(source.files.sharedFiles.at(-1)?.content);
}

function restoreInto(phone: FakePhone, content: string | Uint8Array) {
  return restoreBackup(phone.context, buildPickedFile(content), jest.fn());
}

/** The record tables, with each photo's content in place of its file name. */
async function dumpRecords({ connection, services: { photoStore } }: FakePhone) {
  const tables = { ...dumpTables(connection), settings: [] };
  for (const animal of tables.animals)
    animal.photoFileName &&= await photoStore.readBase64(String(animal.photoFileName));
  return { tables, photoCount: (await photoStore.listFileNames()).length };
}

beforeEach(async () => {
  [source, target] = await Promise.all([createFakePhone(), createFakePhone()]);
  await source.addAnimal({
    tag: 'P-1',
    photoFileName: await source.services.photoStore.savePhoto('source photo'),
  });
  await target.addAnimal({
    tag: 'T-1',
    photoFileName: await target.services.photoStore.savePhoto('target photo'),
  });
});

it('restores the demo herd with equal rows and photos', async () => {
  await insertDemoHerd(source.context);
  await source.addAnimal({
    tag: 'P-2',
    photoFileName: await source.services.photoStore.savePhoto('x'.repeat(900_000)),
  });
  await restoreInto(target, await createBackupText());

  expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
});

it('reads a backup whose line ends were changed to CRLF', async () => {
  await restoreInto(target, (await createBackupText()).replaceAll('\n', '\r\n'));

  expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
});

describe('from a phone that contributes', () => {
  const conclusion = { finalDiagnosis: 'Ketosis', outcome: 'recovered' } as const;
  let caseId: string;

  beforeEach(async () => {
    await source.saveSettings({
      isContributing: true,
      district: 'Tulare County',
      weightUnit: 'lb',
    });
    caseId = (await source.addCase(await source.addAnimal())).id;
  });

  it('restores the preferences but does not switch contribution on', async () => {
    await restoreInto(target, await createBackupText());

    expect(await loadSettings(target.context.database, target.services.locale)).toMatchObject({
      weightUnit: 'lb',
      isContributing: false,
    });
  });

  it('does not queue a report that was waiting', async () => {
    await closeCase(source.context, caseId, conclusion);
    await restoreInto(target, await createBackupText());

    expect(target.selectRows('SELECT status FROM signalReports')).toEqual([{ status: 'restored' }]);
  });

  it('does not report a case again that was sent after the backup', async () => {
    const backupText = await createBackupText();
    await closeCase(source.context, caseId, conclusion);
    await source.context.database.run("UPDATE signalReports SET status = 'sent'");
    await restoreInto(source, backupText);
    await closeCase(source.context, caseId, conclusion);

    expect(source.selectRows('SELECT status FROM signalReports')).toEqual([{ status: 'sent' }]);
  });
});

describe('a damaged backup', () => {
  let backupText: string;

  beforeEach(async () => {
    await insertFeaturedAnimals(source.context);
    backupText = await createBackupText();
  });

  /** Resolves to the error, after asserting that a refusal changed nothing. */
  async function attemptRestore(content: string | Uint8Array) {
    const expectedRecords = await dumpRecords(target);
    const error = await restoreInto(target, content).catch((cause) => cause);
    if (error) expect(await dumpRecords(target)).toEqual(expectedRecords);
    return error;
  }

  it.each<[string, (text: string) => string]>([
    [
      'damaged at line 6: the animal has an invalid tag',
      (text) => text.replace('"tag":"A-117"', '"tag":7'),
    ],
    ['tag a-101 appears twice', (text) => text.replace('"tag":"A-117"', '"tag":"A-101"')],
    ['cut short', (text) => text.slice(0, -200)],
    ['closing line is missing', (text) => text.replace(/.*"type":"end".*/, '')],
    ['should hold 8 task records', (text) => text.replace(/.*"type":"task".*\n/, '')],
    ['the case’s animal is missing', (text) => text.replace(/.*"tag":"A-101".*\n/, '')],
    ['not a Penside backup', () => 'Tag,Pen\nA-1,Yard'],
  ])('is refused with "%s"', async (expectedMessage, damageText) => {
    expect((await attemptRestore(damageText(backupText))).message).toContain(expectedMessage);
  });

  it('is restored or refused with a cause when random bytes are inserted', async () => {
    const bytes = Buffer.from(backupText);
    await assert(
      asyncProperty(nat(bytes.length), uint8Array({ minLength: 1 }), async (offset, noise) => {
        const error = await attemptRestore(
          Buffer.concat([bytes.subarray(0, offset), noise, bytes.subarray(offset)]),
        );
        expect(error === undefined || error instanceof UserError).toBe(true);
      }),
      { seed: 2027 },
    );
  });

  it('is restored or refused with a cause when a field holds a random value', async () => {
    await assert(
      asyncProperty(
        nat(),
        nat(),
        jsonValue({ maxDepth: 1 }),
        async (lineSeed, fieldSeed, value) => {
          const lines = backupText
            .trim()
            .split('\n')
            .map((line) => JSON.parse(line));
          const { data } = lines[lineSeed % lines.length];
          const fieldNames = Object.keys(data);
          data[fieldNames[fieldSeed % fieldNames.length]] = value;
          const error = await attemptRestore(lines.map((line) => JSON.stringify(line)).join('\n'));
          expect(error ?? new UserError()).toBeInstanceOf(UserError);
        },
      ),
      { seed: 2027, numRuns: 400 },
    );
  });
});
