import { changeAnimals, deleteAnimal, saveAnimal } from '@/actions/animals';
import { closeCase, deleteCase, reopenCase, saveCase } from '@/actions/cases';
import { stopContributing } from '@/actions/contribution';
import { createBackup } from '@/actions/createBackup';
import { startAttempt } from '@/actions/drill';
import { saveExamination } from '@/actions/examinations';
import { importAnimals } from '@/actions/importAnimals';
import { restoreBackup } from '@/actions/restoreBackup';
import { deleteTreatment, recordTreatments, updateTreatment } from '@/actions/treatments';
import { parseHerdTable, planImport, readHerdTable } from '@/domain/herdImport';
import { refreshContent } from '@/sync/refreshContent';

import { buildExamination, buildTreatment, NOW } from '../support/builders';
import { buildPickedFile } from '../support/fakeFiles';
import { createFakePhone } from '../support/fakePhone';
import { dumpTables } from '../support/sqlJsConnection';
import { startTestApi } from '../support/testApi';

const TODAY = '2027-01-08';

/** Two animals; one has an open case with a recheck and a course, and a closed case with a queued report. */
async function createScenario() {
  const phone = await createFakePhone();
  await startTestApi(phone);
  await phone.saveSettings({ isContributing: true, district: 'Tulare County' });
  const animal = await phone.addAnimal();
  const openCase = await phone.addCase(animal, { recheckOn: TODAY });
  const closedCase = await phone.addCase(animal);
  await closeCase(phone.context, closedCase.id, {
    finalDiagnosis: 'Ketosis',
    outcome: 'recovered',
  });
  await phone.addTreatment(animal, { caseId: openCase.id }, { doseCount: 3, intervalHours: 24 });
  await createBackup(phone.context, jest.fn());
  const otherAnimal = await phone.addAnimal({ tag: 'B-7' });
  const [dose] = phone.selectRows<{ id: string; courseId: string }>(
    'SELECT id, courseId FROM treatments',
  );
  return { ...phone, animal, otherAnimal, openCase, closedCase, dose };
}

const WRITES: Record<
  string,
  (scenario: Awaited<ReturnType<typeof createScenario>>) => Promise<unknown>
> = {
  saveAnimal: ({ context, animal }) =>
    saveAnimal(context, { ...animal, name: 'Clover', newPhotoUri: 'file:///new.jpg' }, animal),
  deleteAnimal: ({ context, animal }) => deleteAnimal(context, animal.id),
  changeAnimals: ({ context, animal, otherAnimal }) =>
    changeAnimals(
      context,
      [animal, otherAnimal].map(({ id }) => ({
        animalIds: [id],
        field: 'penGroup',
        value: 'Yard',
      })),
    ),
  saveCase: ({ context, animal }) =>
    saveCase(
      context,
      { presentedOn: TODAY, bodySystem: 'other', signs: [], severity: 'mild', recheckOn: TODAY },
      animal.id,
    ),
  closeCase: ({ context, openCase }) =>
    closeCase(context, openCase.id, { finalDiagnosis: 'Bloat', outcome: 'died' }),
  reopenCase: ({ context, closedCase }) => reopenCase(context, closedCase.id),
  deleteCase: ({ context, openCase }) => deleteCase(context, openCase.id),
  saveExamination: ({ context, openCase }) =>
    saveExamination(
      context,
      { ...buildExamination({ tempC: 39 }), nextRecheckOn: '2027-01-10' },
      { caseId: openCase.id, isRecheck: true },
    ),
  recordTreatments: ({ context, animal, otherAnimal, dose }) =>
    recordTreatments(context, {
      newCourse: { doseCount: 2, intervalHours: 24 },
      doses: [
        { fields: buildTreatment({ animalId: animal.id }), continuedCourseId: dose.courseId },
        { fields: buildTreatment({ animalId: otherAnimal.id }), continuedCourseId: null },
      ],
    }),
  updateTreatment: ({ context, animal, dose }) =>
    updateTreatment(context, dose.id, {
      newCourse: null,
      doses: [
        {
          fields: buildTreatment({
            ...dose,
            doseNumber: 1,
            animalId: animal.id,
            givenAt: NOW - 1000,
          }),
          continuedCourseId: null,
        },
      ],
    }),
  deleteTreatment: ({ context, dose }) => deleteTreatment(context, dose.id),
  stopContributing: ({ context }) => stopContributing(context),
  startAttempt: ({ context }) => startAttempt(context, null, ''),
  refreshContent: ({ context }) => refreshContent(context),
  importAnimals: ({ context, animal }) => {
    const { animals } = readHerdTable(
      parseHerdTable(Buffer.from('Tag,Sex,Pen\nA-101,F,Yard\nC-1,F,Yard')),
      { today: TODAY },
    );
    return importAnimals(context, planImport(animals, [animal]), jest.fn());
  },
  restoreBackup: ({ context, files }) =>
    restoreBackup(context, buildPickedFile(files.sharedFiles[0].content), jest.fn()),
};

it.each(Object.entries(WRITES))(
  '%s rejects and changes nothing when any one of its statements fails',
  async (_name, runWrite) => {
    const scenario = await createScenario();
    const expectedTables = dumpTables(scenario.connection);
    const injectedError = new Error('disk I/O error');
    let failingIndex = 0;

    for (; ; failingIndex++) {
      let statementIndex = 0;
      scenario.state.interceptStatement = () => {
        if (statementIndex++ === failingIndex) throw injectedError;
      };
      const [outcome] = await Promise.allSettled([runWrite(scenario)]);
      if (outcome.status === 'fulfilled') break;

      expect(outcome.reason).toBe(injectedError);
      expect(dumpTables(scenario.connection)).toEqual(expectedTables);
      expect(await scenario.services.photoStore.listFileNames()).toEqual([]);
    }

    expect(failingIndex).toBeGreaterThan(0);
    expect(dumpTables(scenario.connection)).not.toEqual(expectedTables);
  },
);
