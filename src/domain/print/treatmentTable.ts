import { html, type Html, renderLines, renderTable } from './html';
import type { Animal } from '../animal';
import { type Case, getCaseTitle } from '../case';
import { formatMeatPeriod, formatMilkPeriod } from '../dosing/label';
import { capitalizeText } from '../text';
import { formatDateTime, type TimeFormat } from '../timeFormat';
import {
  formatCourseDose,
  formatDose,
  formatQuantity,
  formatRouteAndSite,
  type TrackedTreatment,
} from '../treatment';
import { getTreatmentHold, isHoldRestricting, type Product, type Withdrawal } from '../withdrawal';
import { describeTreatmentHold, formatTreatmentHold } from '../withdrawalText';

export interface PrintedTreatment {
  treatment: TrackedTreatment;
  animal: Animal;
  clinicalCase: Case | undefined;
  /** The animal's, across all of its treatments. */
  withdrawal: Withdrawal;
}

function renderPeriod(
  { treatment, animal, withdrawal }: PrintedTreatment,
  product: Product,
  format: TimeFormat,
): Html[] {
  const ownHold = getTreatmentHold(animal, treatment, product, format.now);
  const text = formatTreatmentHold(
    describeTreatmentHold(product, ownHold, withdrawal[product], format),
  );
  const period = product === 'milk' ? formatMilkPeriod(treatment) : formatMeatPeriod(treatment);
  return renderLines([
    html`<b>${period}</b>`,
    html`<span class="${isHoldRestricting(ownHold) ? 'held' : 'muted'}">${text}</span>`,
  ]);
}

/** The fields that 21 CFR 530.5 and Regulation (EU) 2019/6 ask of a treatment record. */
export function renderTreatmentTable(rows: readonly PrintedTreatment[], format: TimeFormat): Html {
  return renderTable<PrintedTreatment>(
    {
      Given: ({ treatment }) =>
        renderLines([
          formatDateTime(treatment.givenAt, format),
          treatment.givenBy && `By ${treatment.givenBy}`,
        ]),
      Animal: ({ animal }) =>
        renderLines([html`<b>${animal.tag}</b>`, animal.name, animal.penGroup]),
      Condition: ({ clinicalCase }) => (clinicalCase ? getCaseTitle(clinicalCase) : 'Routine'),
      Drug: ({ treatment }) =>
        renderLines([
          html`<b>${capitalizeText(treatment.drugName)}</b>`,
          treatment.lotNumber && `Lot ${treatment.lotNumber}`,
          treatment.isExtralabel && 'Extralabel',
        ]),
      'Dose and route': ({ treatment }) =>
        renderLines([
          html`<b>${formatQuantity(treatment)}</b>`,
          formatDose(treatment),
          formatRouteAndSite(treatment),
          formatCourseDose(treatment),
        ]),
      Milk: (row) => renderPeriod(row, 'milk', format),
      Meat: (row) => renderPeriod(row, 'meat', format),
    },
    rows,
  );
}
