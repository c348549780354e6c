import {
  formatPhoneNumber,
  html,
  type AccountStore,
  type HtmlValue,
  type Language,
} from '@phone-shop/domain';
import { joinDetails } from '../i18n';
import { themes } from '../ui/tokens';

const { colors } = themes.light;

// The margin equals the one that the PDF adapter passes to iOS, which ignores the @page rule.
const STYLE_SHEET = html`<style>
  @page {
    size: A4;
    margin: 40pt;
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0 1pt;
    color: ${colors.text};
    font:
      9pt/1.4 -apple-system,
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 24pt;
    padding-bottom: 10pt;
    border-bottom: 1.5pt solid;
  }
  header > * {
    flex: 1;
  }
  header p {
    margin: 2pt 0 0;
  }
  h1,
  .store-name {
    margin: 0;
    font-size: 15pt;
    font-weight: 700;
    line-height: 1.2;
  }
  h2 {
    margin: 18pt 0 6pt;
    font-size: 11.5pt;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 0;
    border-bottom: 0.5pt solid ${colors.border};
    text-align: left;
    vertical-align: top;
  }
  td:first-child {
    padding-right: 8pt;
  }
  th {
    border-bottom-color: ${colors.textMuted};
    font-size: 8pt;
    font-weight: 600;
  }
  th,
  .muted {
    color: ${colors.textMuted};
  }
  .end {
    text-align: right;
  }
  .figures,
  .signatures {
    display: flex;
    gap: 6pt;
    break-inside: avoid;
  }
  .figures > * {
    flex: 1;
    padding: 8pt;
    border: 0.5pt solid ${colors.chartNeutral};
    border-radius: 6pt;
  }
  .figures strong {
    display: block;
    font-size: 15pt;
  }
  .signatures {
    gap: 48pt;
    padding-top: 56pt;
  }
  .signatures > * {
    flex: 1;
    padding-top: 4pt;
    border-top: 0.5pt solid;
  }
</style>`;

interface PageContent {
  language: Language;
  store: Pick<AccountStore, 'name' | 'city' | 'phone'>;
  title: string;
  subtitle: string;
  /** May use `h2`, `p`, the classes `muted` and `end`, and the functions in `blocks.ts`. */
  body: HtmlValue;
}

/** Returns a complete A4 document under the store's letterhead, for `services.pdf`. */
export function renderPage({ language, store, title, subtitle, body }: PageContent): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <div>
            <div class="store-name">${store.name}</div>
            <p class="muted">${joinDetails(store.city, formatPhoneNumber(store.phone))}</p>
          </div>
          <div class="end">
            <h1>${title}</h1>
            <p class="muted">${subtitle}</p>
          </div>
        </header>
        ${body}
      </body>
    </html>`.toString();
}
