import {
  formatPhoneNumber,
  html,
  isTradeIn,
  type DeviceRow,
  type HistoryEntry,
  type Html,
  type HtmlValue,
  type SmsConfirmation,
  type Timestamp,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { joinDetails, type Formatter } from '../i18n';
import { renderSignatures, renderTable, type TableColumn } from './blocks';
import {
  BLANK_LINE,
  formatAbsoluteTime,
  formatRegistryResult,
  formatSmsResult,
  getIdentityFields,
  getStoreFields,
  renderColumns,
  renderFields,
  renderPaperworkPage,
  type Customer,
  type PaperworkContext,
} from './paperwork-blocks';

/** The report leaves the shop, so the template has no access to amounts or notes. */
export interface ReportEntry extends Pick<
  HistoryEntry,
  'kind' | 'saleId' | 'writeOffReason' | 'memberName' | 'createdAt'
> {
  customer: Customer | null;
  confirmation: SmsConfirmation | null;
  /** The other store of a transfer. Null if the user is not a member of it. */
  relatedStoreName: string | null;
}

interface DeviceHistory {
  device: DeviceRow;
  /** Oldest first. */
  entries: ReportEntry[];
  issuedAt: Timestamp;
}

function renderDetail(label: string, value: HtmlValue): Html {
  return html`<div><span class="muted">${label}:</span> ${value}</div>`;
}

function renderParty(
  { kind, customer, confirmation, relatedStoreName }: ReportEntry,
  formatter: Formatter,
): HtmlValue {
  if (kind === 'transfer_in' || kind === 'transfer_out') {
    return relatedStoreName ?? BLANK_LINE;
  }
  if (customer === null) {
    return kind === 'sale' || kind === 'return' ? t('sales.walkIn') : '–';
  }
  if (customer.isErased) {
    return t('customers.erasedTitle');
  }
  return [
    html`<strong>${customer.fullName}</strong>`,
    renderDetail(t('customers.shortNationalId'), customer.nationalId ?? BLANK_LINE),
    customer.phone && renderDetail(t('customers.phone'), formatPhoneNumber(customer.phone)),
    confirmation && renderDetail(t('sms.title'), formatSmsResult(confirmation, formatter)),
  ];
}

function formatKind(entry: ReportEntry): string {
  return joinDetails(
    t(`transactions.kinds.${entry.kind}`),
    isTradeIn(entry) && t('sales.tradeIn'),
    entry.writeOffReason && t(`stock.reasons.${entry.writeOffReason}`),
  );
}

function getColumns(formatter: Formatter): TableColumn<ReportEntry>[] {
  return [
    {
      title: t('common.date'),
      widthPercent: 19,
      getValue: (entry) => formatAbsoluteTime(entry.createdAt, formatter),
    },
    { title: t('paperwork.history.transaction'), widthPercent: 16, getValue: formatKind },
    { title: t('paperwork.history.party'), getValue: (entry) => renderParty(entry, formatter) },
    {
      title: t('common.recordedBy'),
      widthPercent: 20,
      getValue: (entry) => entry.memberName ?? '–',
    },
  ];
}

export function renderDeviceHistory(
  context: PaperworkContext,
  { device, entries, issuedAt }: DeviceHistory,
): string {
  const { store, formatter } = context;
  return renderPaperworkPage(context, {
    title: t('paperwork.titles.deviceHistory'),
    subtitle: t('paperwork.history.issuedAt', { time: formatAbsoluteTime(issuedAt, formatter) }),
    body: [
      renderColumns(
        renderFields(t('devices.device'), getIdentityFields(device, formatter)),
        renderFields(t('paperwork.history.record'), [
          ...getStoreFields(store),
          [t('paperwork.history.currentStatus'), t(`devices.statuses.${device.status}`)],
          [t('registry.title'), formatRegistryResult(device, formatter)],
        ]),
      ),
      html`<h2>${t('paperwork.history.transactions')}</h2>`,
      renderTable(getColumns(formatter), entries),
      html`<p class="muted">${t('paperwork.history.statement')}</p>`,
      renderSignatures([
        t('paperwork.storeSignature', { party: t('paperwork.history.issuedBy') }),
        t('paperwork.signature', { party: t('paperwork.history.receivedBy') }),
      ]),
    ],
  });
}
