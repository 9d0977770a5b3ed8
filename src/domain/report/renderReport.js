import { markup } from './markup';

// Status is carried by marks and weight, so the report reads the same in black and white.
// System fonts are used because local assets do not load in iOS's print view.
const STYLESHEET = markup`
  @page { margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #111; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 5pt; border-bottom: 2pt solid #086f8c; }
  h1 { margin: 0; color: #086f8c; font-size: 13pt; }
  h2 { margin: 12pt 0 8pt; font-size: 20pt; overflow-wrap: anywhere; }
  h3 { margin: 14pt 0 4pt; font-size: 11.5pt; }
  p { margin: 4pt 0; }
  section + section { page-break-before: always; }
  .block, tr, thead { page-break-inside: avoid; }
  .muted, dt { color: #555; }
  dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 6pt 12pt; margin: 0; padding: 8pt 10pt; border: 0.75pt solid #bbb; border-radius: 6pt; }
  dt { font-size: 8pt; }
  dd { margin: 0; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  th, td { padding: 3pt 5pt; text-align: left; vertical-align: top; }
  th { background: #eee; font-size: 8pt; vertical-align: bottom; }
  th.title { padding: 0; background: none; }
  td { border-bottom: 0.5pt solid #ccc; }
  time { white-space: nowrap; }
  .notes { max-width: 190pt; white-space: pre-wrap; overflow-wrap: anywhere; }
  .charts { display: flex; flex-wrap: wrap; }
  figure { width: 33.3%; margin: 6pt 0 0; padding-right: 6pt; }
  figcaption { font-size: 8.5pt; font-weight: 700; }
  svg text { fill: #444; font-size: 9px; }
  svg rect { fill: #e4e4e4; }
  svg polyline { fill: none; stroke: #111; stroke-width: 1; stroke-linejoin: round; }
  svg .outlier { fill: #fff; stroke: #111; stroke-width: 1.1; }
`;

/** Returns the HTML document around `sections`, which come from renderPoolSection. */
export function renderReport({ sections, formatter, now }) {
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>Dipwell pool report</title>
        <style>${STYLESHEET}</style>
      </head>
      <body>
        <header>
          <h1>Dipwell pool report</h1>
          <span class="muted">Readings in ppm, except pH · ▼ low · ▲ high · ${formatter.formatFullDate(now)}</span>
        </header>
        ${sections}
      </body>
    </html>`.source;
}
