import { formatPenScope, renderPage } from './page';
import { type PrintedTreatment, renderTreatmentTable } from './treatmentTable';
import { formatCount, joinDetails } from '../text';
import type { CalendarDate } from '../time';
import { formatDate, type TimeFormat } from '../timeFormat';

export interface TreatmentRecordScope {
  startOn: CalendarDate;
  /** Inclusive. */
  endOn: CalendarDate;
  /** Empty for every pen. */
  pens: string[];
}

export function renderTreatmentRecordPage(
  rows: readonly PrintedTreatment[],
  { startOn, endOn, pens }: TreatmentRecordScope,
  format: TimeFormat,
): string {
  const subtitle = joinDetails([
    `${formatDate(startOn, format)} to ${formatDate(endOn, format)}`,
    formatCount(rows.length, 'treatment'),
    formatPenScope(pens),
  ]);
  return renderPage(
    { title: 'Treatment record', subtitle, body: renderTreatmentTable(rows, format) },
    format,
  );
}
