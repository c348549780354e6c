import { html, type Html, type HtmlValue } from '@phone-shop/domain';

export interface TableColumn<Row> {
  title: string;
  getValue: (row: Row) => HtmlValue;
  /** Columns without a width share the remainder. */
  widthPercent?: number;
  /** Aligns the column to the right. */
  isNumeric?: boolean;
}

export function renderTable<Row>(columns: TableColumn<Row>[], rows: Row[]): Html {
  function renderHeading({ title, widthPercent, isNumeric }: TableColumn<Row>): Html {
    const width = widthPercent ? `${widthPercent}%` : 'auto';
    return html`<th class="${isNumeric && 'end'}" style="width: ${width}">${title}</th>`;
  }

  function renderRow(row: Row): Html {
    const cells = columns.map(
      ({ getValue, isNumeric }) => html`<td class="${isNumeric && 'end'}">${getValue(row)}</td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  }

  return html`<table>
    <thead>
      <tr>
        ${columns.map(renderHeading)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

/** Renders a row of boxed totals. */
export function renderFigures(figures: { label: string; value: string }[]): Html {
  const boxes = figures.map(
    ({ label, value }) =>
      html`<div><strong>${value}</strong><span class="muted">${label}</span></div>`,
  );
  return html`<div class="figures">${boxes}</div>`;
}

/** Renders a signature line above each label. */
export function renderSignatures(labels: string[]): Html {
  const lines = labels.map((label) => html`<div>${label}</div>`);
  return html`<div class="signatures">${lines}</div>`;
}
