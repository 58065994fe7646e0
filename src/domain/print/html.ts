/** Markup that is safe to insert. Any other value is escaped. */
export interface Html {
  markup: string;
}

type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

function renderContent(content: HtmlContent | undefined): string {
  if (content === undefined || content === null || content === false) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated value, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  };
}

export function renderLines(lines: readonly HtmlContent[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<div>${line}</div>`);
}

export function renderTable<Row>(
  columns: Record<string, (row: Row) => HtmlContent>,
  rows: readonly Row[],
): Html {
  if (rows.length === 0) return html`<p class="muted">None.</p>`;
  const readers = Object.values(columns);
  return html`<table>
    <thead>
      <tr>
        ${Object.keys(columns).map((header) => html`<th>${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${readers.map((readCell) => html`<td>${readCell(row)}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}
