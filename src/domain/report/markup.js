import escapeHtml from 'escape-html';

const MAX_UNBROKEN_ROW_COUNT = 10;

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function toSource(value) {
  if (value instanceof Markup) return value.source;
  return Array.isArray(value) ? value.map(toSource).join('') : escapeHtml(value ?? '');
}

/** Template tag that escapes every value, except the results of other `markup` templates. */
export function markup(strings, ...values) {
  return new Markup(
    strings.reduce((source, string, index) => source + toSource(values[index - 1]) + string),
  );
}

/** The title is in the table's head, so it repeats on each page and never ends one. */
export function renderTable({ title, columns, rows, emptyText }) {
  if (rows.length === 0)
    return markup`<div class="block"><h3>${title}</h3><p class="muted">${emptyText}</p></div>`;
  const renderRow = (cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  return markup`<table class="${rows.length <= MAX_UNBROKEN_ROW_COUNT ? 'block' : ''}">
    <thead>
      <tr><th class="title" colspan="${columns.length}"><h3>${title}</h3></th></tr>
      <tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr>
    </thead>
    <tbody>${rows.map(renderRow)}</tbody>
  </table>`;
}

export function renderFacts(facts) {
  const renderFact = ([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`;
  return markup`<dl>${Object.entries(facts)
    .filter(([, value]) => value)
    .map(renderFact)}</dl>`;
}
