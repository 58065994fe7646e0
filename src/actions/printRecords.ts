import { findAnimalRecord } from '@/db/animalRecords';
import { listAnimals, listPens } from '@/db/animals';
import { listCases } from '@/db/cases';
import type { SqlExecutor } from '@/db/database';
import { loadSettings } from '@/db/settings';
import { requireRecord } from '@/db/table';
import { listTreatedAnimals, listTreatmentsInRange } from '@/db/treatments';
import { UserError } from '@/domain/errors';
import { getExportFileName } from '@/domain/export/fileName';
import { getHerdWithdrawals } from '@/domain/herdWithdrawals';
import { renderAnimalHistoryPage } from '@/domain/print/animalHistoryPage';
import { renderDoNotShipPage } from '@/domain/print/doNotShipPage';
import {
  renderTreatmentRecordPage,
  type TreatmentRecordScope,
} from '@/domain/print/treatmentRecordPage';
import type { PrintedTreatment } from '@/domain/print/treatmentTable';
import { formatInteger } from '@/domain/text';
import { addDays, getLocalDayStart } from '@/domain/time';
import type { TimeFormat } from '@/domain/timeFormat';
import { getWithdrawal } from '@/domain/withdrawal';

import type { ActionContext } from './context';

// The phone lays out the whole document in one web view.
const MAX_PRINTED_TREATMENTS = 5000;

function getPrintFormat({ clock, locale }: ActionContext): TimeFormat {
  return { now: clock.getNow(), uses24HourClock: locale.uses24HourClock(), alwaysShowsYear: true };
}

export async function printDoNotShipList(
  context: ActionContext,
  pens: readonly string[],
): Promise<void> {
  const format = getPrintFormat(context);
  const withdrawals = getHerdWithdrawals(
    await listTreatedAnimals(context.database, format.now),
    format.now,
  );
  await context.printer.sharePdf(
    getExportFileName('do-not-ship', format.now, 'pdf'),
    renderDoNotShipPage(withdrawals, pens, format),
  );
}

export async function printAnimalHistory(context: ActionContext, animalId: string): Promise<void> {
  const { database, locale, printer } = context;
  const format = getPrintFormat(context);
  const record = requireRecord(
    await database.runTransaction((transaction) => findAnimalRecord(transaction, animalId)),
  );
  const page = renderAnimalHistoryPage(record, await loadSettings(database, locale), format);
  await printer.sharePdf(getExportFileName(record.animal.tag, format.now, 'pdf'), page);
}

async function listPrintedTreatments(
  executor: SqlExecutor,
  scope: TreatmentRecordScope,
  now: number,
): Promise<PrintedTreatment[]> {
  const treatments = await listTreatmentsInRange(executor, {
    startAt: getLocalDayStart(scope.startOn),
    endAt: getLocalDayStart(addDays(scope.endOn, 1)),
    pens: scope.pens.length > 0 ? scope.pens : await listPens(executor),
    maxCount: MAX_PRINTED_TREATMENTS + 1,
  });
  if (treatments.length > MAX_PRINTED_TREATMENTS) {
    throw new UserError(
      `One PDF holds up to ${formatInteger(MAX_PRINTED_TREATMENTS)} treatments. Choose fewer days or pens, or export the treatments as a spreadsheet.`,
    );
  }

  const animals = await listAnimals(
    executor,
    treatments.map(({ animalId }) => animalId),
  );
  const cases = await listCases(
    executor,
    treatments.map(({ caseId }) => caseId),
  );
  const animalsById = new Map(animals.map((animal) => [animal.id, animal]));
  const casesById = new Map(cases.map((clinicalCase) => [clinicalCase.id, clinicalCase]));
  const withdrawals = getHerdWithdrawals(await listTreatedAnimals(executor, now), now);

  return treatments.map((treatment) => {
    const animal = requireRecord(animalsById.get(treatment.animalId));
    const withdrawal = withdrawals.get(animal.id)?.withdrawal ?? getWithdrawal(animal, [], now);
    return { treatment, animal, withdrawal, clinicalCase: casesById.get(treatment.caseId ?? '') };
  });
}

export async function printTreatmentRecord(
  context: ActionContext,
  scope: TreatmentRecordScope,
): Promise<void> {
  const format = getPrintFormat(context);
  const rows = await context.database.runTransaction((transaction) =>
    listPrintedTreatments(transaction, scope, format.now),
  );
  await context.printer.sharePdf(
    getExportFileName('treatment-record', format.now, 'pdf'),
    renderTreatmentRecordPage(rows, scope, format),
  );
}
