import {
  getBusinessDate,
  getIdentifierSuffix,
  type AccountStore,
  type DeviceRow,
  type HistoryEntry,
  type QueryInput,
  type QueryName,
  type QueryOutput,
  type Timestamp,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { renderDeviceHistory, type ReportEntry } from '../../pdf-templates/device-history';
import type { Customer, PaperworkContext } from '../../pdf-templates/paperwork-blocks';
import { renderPurchaseAgreement } from '../../pdf-templates/purchase-agreement';
import { renderSaleSummary } from '../../pdf-templates/sale-summary';

export interface PaperworkRequest {
  kind: 'purchaseAgreement' | 'tradeInAgreement' | 'saleSummary' | 'deviceHistory';
  /** A device id for `deviceHistory`, and otherwise a transaction id. */
  recordId: string;
}

interface PaperworkSource extends PaperworkContext {
  /** Runs as the member, so its results already omit what they may not see. */
  runQuery: <Name extends QueryName>(
    name: Name,
    input: QueryInput<Name>,
  ) => Promise<QueryOutput<Name>>;
  accountStores: Pick<AccountStore, 'id' | 'name'>[];
}

interface RenderedPaperwork {
  markup: string;
  device: DeviceRow;
  datedAt: Timestamp;
}

async function findCustomer(
  source: PaperworkSource,
  { customerId }: HistoryEntry,
): Promise<Customer | null> {
  return customerId === null ? null : source.runQuery('customers.get', { customerId });
}

async function createAgreement(
  source: PaperworkSource,
  purchaseId: string,
): Promise<RenderedPaperwork> {
  const purchase = await source.runQuery('transactions.get', { transactionId: purchaseId });
  const seller = await findCustomer(source, purchase);
  const confirmation = await source.runQuery('smsConfirmations.get', { purchaseId });
  const markup = renderPurchaseAgreement(source, { purchase, seller, confirmation });
  return { markup, device: purchase.device, datedAt: purchase.createdAt };
}

async function createSaleSummary(
  source: PaperworkSource,
  saleId: string,
): Promise<RenderedPaperwork> {
  const sale = await source.runQuery('transactions.get', { transactionId: saleId });
  const markup = renderSaleSummary(source, { sale, buyer: await findCustomer(source, sale) });
  return { markup, device: sale.device, datedAt: sale.createdAt };
}

async function loadReportEntry(source: PaperworkSource, entry: HistoryEntry): Promise<ReportEntry> {
  return {
    ...entry,
    customer: await findCustomer(source, entry),
    confirmation: await source.runQuery('smsConfirmations.get', { purchaseId: entry.id }),
    relatedStoreName:
      source.accountStores.find(({ id }) => id === entry.relatedStoreId)?.name ?? null,
  };
}

async function createDeviceHistory(
  source: PaperworkSource,
  deviceId: string,
): Promise<RenderedPaperwork> {
  const device = await source.runQuery('devices.get', { deviceId });
  const entries = await Promise.all(device.history.map((entry) => loadReportEntry(source, entry)));
  const issuedAt = new Date().toISOString();
  const markup = renderDeviceHistory(source, { device, entries: entries.reverse(), issuedAt });
  return { markup, device, datedAt: issuedAt };
}

const PAPERWORK_FACTORIES = {
  purchaseAgreement: createAgreement,
  tradeInAgreement: createAgreement,
  saleSummary: createSaleSummary,
  deviceHistory: createDeviceHistory,
};

/** Returns the document's HTML, for `services.pdf`, and the name of its PDF file. */
export async function createPaperwork(
  source: PaperworkSource,
  { kind, recordId }: PaperworkRequest,
): Promise<{ markup: string; fileName: string }> {
  const { markup, device, datedAt } = await PAPERWORK_FACTORIES[kind](source, recordId);
  const prefix = t(`paperwork.fileNames.${kind}`);
  const identifierSuffix = getIdentifierSuffix(device);
  return { markup, fileName: `${prefix}-${getBusinessDate(datedAt)}-${identifierSuffix}.pdf` };
}
