import { html, type Html } from './html';
import { formatList } from '../text';
import { formatDateTime, type TimeFormat } from '../timeFormat';

// Printers drop backgrounds, so emphasis comes from rules, weight and text color.
const STYLE_SHEET = html`<style>
  @page {
    margin: 12mm;
  }
  body {
    margin: 0;
    font:
      10pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: #0a0a0a;
  }
  header {
    border-bottom: 2pt solid;
    padding-bottom: 6pt;
    margin-bottom: 10pt;
  }
  h1 {
    margin: 0;
    font-size: 22pt;
  }
  h2 {
    margin: 14pt 0 2pt;
    font-size: 13pt;
    break-after: avoid;
  }
  p {
    margin: 2pt 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 8.5pt;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 8pt 4pt 0;
    text-align: left;
    vertical-align: top;
    overflow-wrap: break-word;
  }
  th {
    border-bottom: 1pt solid;
    font-size: 8pt;
    text-transform: uppercase;
  }
  td {
    border-bottom: 0.5pt solid #bbb;
    max-width: 160pt;
  }
  .muted {
    color: #525252;
  }
  .held {
    color: #a32d2d;
    font-weight: bold;
  }
  .banner {
    border: 2pt solid;
    border-radius: 8pt;
    padding: 8pt 12pt;
    margin-bottom: 6pt;
    font-size: 13pt;
  }
  .wall table {
    table-layout: fixed;
    font-size: 12pt;
  }
  .wall td {
    vertical-align: middle;
  }
  .wall b {
    font-size: 20pt;
  }
</style>`;

export function formatPenScope(pens: readonly string[]): string {
  return pens.length === 0 ? 'All pens' : `Only ${formatList(pens)}`;
}

export function renderPage(
  { title, subtitle, body }: { title: string; subtitle: string; body: Html },
  format: TimeFormat,
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p>${subtitle}</p>
          <p class="muted">
            Penside, as of ${formatDateTime(format.now, format)}. Doses recorded after that are not
            on this page.
          </p>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
