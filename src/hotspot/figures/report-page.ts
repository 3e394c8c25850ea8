import { html } from '../documents/html';

/** A report in words, ready to be laid out. */
export interface WordedReport {
  title: string;
  language: string;
  direction: 'ltr' | 'rtl';
  period: string;
  total: string;
  notes: readonly string[];
  /** The first row of each is its heading. */
  tables: readonly (readonly (readonly string[])[])[];
}

const STYLE = html`<style>
  @page {
    margin: 16mm;
  }
  body {
    font: 11pt/1.4 sans-serif;
    font-variant-numeric: tabular-nums;
  }
  h1 {
    font-size: 18pt;
    margin: 0;
  }
  p {
    margin: 2pt 0;
  }
  .total {
    font-size: 28pt;
    font-weight: bold;
  }
  table {
    width: 100%;
    margin-top: 18pt;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    width: 20%;
    padding: 3pt 0;
    text-align: end;
    border-bottom: 0.5pt solid silver;
    overflow-wrap: anywhere;
  }
  th {
    border-bottom: 1.5pt solid;
  }
  tr > :first-child {
    width: 60%;
    text-align: start;
  }
</style>`;

export function reportPage({
  title,
  language,
  direction,
  period,
  total,
  notes,
  tables,
}: WordedReport): string {
  return html`<!doctype html>
    <html lang="${language}" dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <h1>${title}</h1>
        <p>${period}</p>
        <p class="total">${total}</p>
        ${notes.map((note) => html`<p>${note}</p>`)}
        ${tables.map(
          ([heading = [], ...rows]) =>
            html`<table>
              <thead>
                <tr>
                  ${heading.map((cell) => html`<th>${cell}</th>`)}
                </tr>
              </thead>
              ${rows.map(
                (row) =>
                  html`<tr>
                    ${row.map((cell) => html`<td><bdi>${cell}</bdi></td>`)}
                  </tr>`,
              )}
            </table>`,
        )}
      </body>
    </html>`.markup;
}
