import {
  formatColour,
  formatPhoneNumber,
  formatStorage,
  getBusinessDate,
  getDeviceName,
  html,
  type AccountStore,
  type DeviceRow,
  type Html,
  type HtmlValue,
  type QueryOutput,
  type SmsConfirmation,
  type Timestamp,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { joinDetails, type Formatter } from '../i18n';
import { themes } from '../ui/tokens';
import { renderPage } from './page';

const { colors } = themes.light;

const STYLE_SHEET = html`<style>
  .columns {
    display: flex;
    gap: 24pt;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .fields td {
    padding-top: 3pt;
    padding-bottom: 3pt;
  }
  .signatures,
  table + p {
    break-before: avoid;
  }
  .fields td:first-child {
    width: 88pt;
    color: ${colors.textMuted};
  }
  .blank {
    display: inline-block;
    width: 130pt;
    max-width: 100%;
    height: 16pt;
    border-bottom: 0.75pt dotted ${colors.text};
  }
  .box {
    padding: 10pt 12pt;
    border: 0.75pt solid;
    border-radius: 6pt;
    break-inside: avoid;
  }
  .totals {
    width: 60%;
    margin-left: auto;
  }
  .totals tr:first-child {
    font-size: 11.5pt;
    font-weight: 700;
  }
  td:not(:last-child):not(.end) {
    padding-right: 8pt;
  }
  ol {
    margin: 0;
    padding-left: 14pt;
  }
  li {
    margin-bottom: 3pt;
  }
  footer {
    margin-top: 18pt;
    font-size: 8pt;
    text-align: center;
    break-before: avoid;
  }
</style>`;

/** Replaces a value that is missing or that the member may not see, to be filled in by hand. */
export const BLANK_LINE = html`<span class="blank"></span>`;

export type Customer = QueryOutput<'customers.get'>;

export interface PaperworkContext {
  store: Pick<AccountStore, 'name' | 'city' | 'phone' | 'taxNumber'>;
  formatter: Formatter;
}

/** A field without a value is omitted. */
export type Field = [label: string, value: HtmlValue];

export function renderFieldTable(fields: Field[]): Html {
  const rows = fields
    .filter(([, value]) => Boolean(value))
    .map(
      ([label, value]) =>
        html`<tr>
          <td>${label}</td>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table class="fields">
    ${rows}
  </table>`;
}

export function renderFields(title: string, fields: Field[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${renderFieldTable(fields)}
  </section>`;
}

export function renderColumns(left: Html, right: Html): Html {
  return html`<div class="columns">${left}${right}</div>`;
}

export function renderPaperworkPage(
  { store, formatter }: PaperworkContext,
  { title, subtitle, body }: { title: string; subtitle: string; body: HtmlValue },
): string {
  const footer = html`<footer class="muted">${t('paperwork.notTaxDocument')}</footer>`;
  return renderPage({
    language: formatter.language,
    store,
    title,
    subtitle,
    body: [STYLE_SHEET, body, footer],
  });
}

/** Unlike `formatDateTime`, always includes the year and never says "Today". */
export function formatAbsoluteTime(timestamp: Timestamp, formatter: Formatter): string {
  return `${formatter.formatDate(getBusinessDate(timestamp))} ${formatter.formatTime(timestamp)}`;
}

export function formatRegistryResult(device: DeviceRow, formatter: Formatter): string {
  return joinDetails(
    t(`registry.statuses.${device.registryStatus}`),
    device.registryCheckedAt && formatAbsoluteTime(device.registryCheckedAt, formatter),
  );
}

export function formatSmsResult(
  confirmation: SmsConfirmation | null,
  formatter: Formatter,
): string {
  if (!confirmation?.verifiedAt) {
    return t('paperwork.smsNotVerified');
  }
  return joinDetails(
    t('sms.statuses.verified'),
    formatAbsoluteTime(confirmation.verifiedAt, formatter),
    confirmation.phone && formatPhoneNumber(confirmation.phone).replaceAll(' ', '\u00a0'),
  );
}

export function getStoreFields(store: PaperworkContext['store']): Field[] {
  return [
    [t('paperwork.businessName'), html`<strong>${store.name}</strong>`],
    [t('customers.phone'), formatPhoneNumber(store.phone)],
    [t('stores.taxNumber'), store.taxNumber],
  ];
}

export function getContactFields(customer: Customer | null): Field[] {
  const hasName = customer !== null && !customer.isErased;
  return [
    [t('customers.fullName'), hasName ? html`<strong>${customer.fullName}</strong>` : BLANK_LINE],
    [t('customers.phone'), customer?.phone ? formatPhoneNumber(customer.phone) : BLANK_LINE],
  ];
}

export function getIdentityFields(device: DeviceRow, { language }: Formatter): Field[] {
  return [
    [t('devices.fields.modelText'), html`<strong>${getDeviceName(device)}</strong>`],
    [t('devices.fields.imei'), device.imei && html`<strong>${device.imei}</strong>`],
    [t('devices.fields.imei2'), device.imei2],
    [t('devices.fields.serial'), device.serial],
    [t('devices.fields.storageGb'), device.storageGb !== null && formatStorage(device.storageGb)],
    [t('devices.fields.colour'), device.colour && formatColour(device.colour, language)],
  ];
}

/** These values describe the device's current cycle, so a document of an earlier one omits them. */
export function getConditionFields(device: DeviceRow): Field[] {
  const { condition, batteryHealthPercent, replacedParts } = device;
  return [
    [t('devices.fields.condition'), t(`devices.conditions.${condition}`)],
    [
      t('devices.fields.batteryHealthPercent'),
      batteryHealthPercent !== null && t('common.percent', { value: batteryHealthPercent }),
    ],
    [t('devices.fields.replacedParts'), replacedParts],
  ];
}
