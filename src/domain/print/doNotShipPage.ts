import { html, type Html, renderLines, renderTable } from './html';
import { formatPenScope, renderPage } from './page';
import { isCulled } from '../animal';
import {
  type AnimalWithdrawal,
  getHeldAnimals,
  getMilkNoticeAnimals,
  groupByPen,
  type HerdWithdrawals,
} from '../herdWithdrawals';
import { formatCount, joinDetails } from '../text';
import type { TimeFormat } from '../timeFormat';
import { isHoldRestricting, type Product } from '../withdrawal';
import { describeHold, DO_NOT_SHIP_TEXT } from '../withdrawalText';

function renderHold({ withdrawal }: AnimalWithdrawal, product: Product, format: TimeFormat): Html {
  if (!isHoldRestricting(withdrawal[product]))
    return html`<div class="muted">No active withdrawal</div>`;
  const { label, value } = describeHold(product, withdrawal[product], format);
  return html`<div>${label}</div>
    <div class="held">${value}</div>`;
}

/** The list for the parlor wall. An empty pens means every pen. */
export function renderDoNotShipPage(
  withdrawals: HerdWithdrawals,
  pens: readonly string[],
  format: TimeFormat,
): string {
  const isInScope = ({ animal }: AnimalWithdrawal): boolean =>
    pens.length === 0 || pens.includes(animal.penGroup);
  const heldAnimals = getHeldAnimals(withdrawals).filter(isInScope);
  const noticeAnimals = getMilkNoticeAnimals(withdrawals).filter(isInScope);

  const sections = groupByPen([...heldAnimals, ...noticeAnimals]).map(({ pen, entries }) => [
    html`<h2>${pen}</h2>`,
    renderTable<AnimalWithdrawal>(
      {
        // The header row repeats on each page, so that a page says what it is when it hangs alone.
        [`Do not ship · ${pen}`]: ({ animal }) =>
          renderLines([
            html`<b>${animal.tag}</b>`,
            joinDetails([animal.name, isCulled(animal) && 'Culled']),
          ]),
        Milk: (entry) => renderHold(entry, 'milk', format),
        Meat: (entry) => renderHold(entry, 'meat', format),
      },
      entries,
    ),
  ]);
  const subtitle = joinDetails([
    `${formatCount(heldAnimals.length, 'animal')} must not ship`,
    noticeAnimals.length > 0 && `${noticeAnimals.length} more with no milk time established`,
    formatPenScope(pens),
  ]);
  return renderPage(
    { title: DO_NOT_SHIP_TEXT, subtitle, body: html`<main class="wall">${sections}</main>` },
    format,
  );
}
