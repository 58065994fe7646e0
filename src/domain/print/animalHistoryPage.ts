import { html, type Html, renderLines, renderTable } from './html';
import { renderPage } from './page';
import { renderTreatmentTable } from './treatmentTable';
import { formatAge, SEX_LABELS } from '../animal';
import type { AnimalRecord } from '../animalRecord';
import { type Case, getCaseTitle } from '../case';
import {
  type Examination,
  formatHydration,
  getVitalUnit,
  VITAL_NAMES,
  VITALS,
} from '../examination';
import { capitalizeText, joinDetails } from '../text';
import { getLocalDate } from '../time';
import { formatDate, formatDateTime, type TimeFormat } from '../timeFormat';
import { formatMeasurement, type Units } from '../units';
import { getWithdrawal, type Withdrawal } from '../withdrawal';
import {
  DIED_TEXT,
  DO_NOT_SHIP_TEXT,
  formatMilkNotice,
  formatRestrictions,
} from '../withdrawalText';

function renderStatus(withdrawal: Withdrawal, format: TimeFormat): Html {
  const lines = [
    ...(withdrawal.meat.kind === 'died' ? [DIED_TEXT] : []),
    ...(withdrawal.isActive ? [DO_NOT_SHIP_TEXT, ...formatRestrictions(withdrawal, format)] : []),
    ...withdrawal.milkNotices.map((treatment) => formatMilkNotice(treatment, format)),
  ];
  return lines.length > 0
    ? html`<div class="banner held">${renderLines(lines)}</div>`
    : html`<div class="banner">No active withdrawal</div>`;
}

function renderCaseTable(cases: readonly Case[], format: TimeFormat): Html {
  return renderTable<Case>(
    {
      Presented: ({ presentedOn }) => formatDate(presentedOn, format),
      Condition: (clinicalCase) => html`<b>${getCaseTitle(clinicalCase)}</b>`,
      Severity: ({ severity }) => capitalizeText(severity),
      Signs: ({ signs }) => signs.join(', '),
      Outcome: ({ closedAt, outcome }) =>
        closedAt === null
          ? 'Open'
          : `${capitalizeText(outcome ?? '')}, ${formatDate(getLocalDate(closedAt), format)}`,
    },
    cases,
  );
}

function formatFindings(examination: Examination, units: Units): string {
  const vitals = VITAL_NAMES.filter((name) => examination[name] !== null).map((name) => {
    const unit = getVitalUnit(name, units);
    return `${VITALS[name].label} ${formatMeasurement(examination[name], unit)} ${unit}`;
  });
  return joinDetails([...vitals, examination.hydration && formatHydration(examination.hydration)]);
}

export function renderAnimalHistoryPage(
  { animal, cases, examinations, treatments }: AnimalRecord,
  units: Units,
  format: TimeFormat,
): string {
  const withdrawal = getWithdrawal(animal, treatments, format.now);
  const treatmentRows = treatments.map((treatment) => ({
    treatment,
    animal,
    withdrawal,
    clinicalCase: cases.find(({ id }) => id === treatment.caseId),
  }));
  const examinationTable = renderTable<Examination>(
    {
      Examined: ({ at }) => formatDateTime(at, format),
      Findings: (examination) => formatFindings(examination, units),
      Notes: ({ notes }) => notes,
    },
    [...examinations].reverse(),
  );
  const subtitle = joinDetails([
    animal.breed,
    SEX_LABELS[animal.sex],
    formatAge(animal, getLocalDate(format.now)),
    animal.penGroup,
    animal.eid && `EID ${animal.eid}`,
    animal.isQuarantined && 'Quarantine',
    animal.disposition === 'culled' && 'Culled',
  ]);
  const body = html`${renderStatus(withdrawal, format)}
    <h2>Cases</h2>
    ${renderCaseTable(cases, format)}
    <h2>Treatments</h2>
    ${renderTreatmentTable(treatmentRows, format)}
    <h2>Examinations</h2>
    ${examinationTable}`;
  return renderPage({ title: joinDetails([animal.tag, animal.name]), subtitle, body }, format);
}
