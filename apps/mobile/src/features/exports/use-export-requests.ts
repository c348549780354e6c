import {
  addToDate,
  getExportUrlPath,
  XLSX_MIME_TYPE,
  type ExportKind,
  type Period,
} from '@phone-shop/domain';
import { withTimeout } from '@phone-shop/sync';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore } from '../../data';
import { useFormat } from '../../i18n';
import { useServices, type SharedFile } from '../../services';
import { useToday } from '../../state/use-today';
import { readResponseBytes, throwNetworkError, toResponseError } from '../documents/file-transfer';

const EXPORT_TIMEOUT_MS = 2 * 60_000;

interface ExportRequests {
  /** `period` is null for an export that has no dates. */
  fetchSpreadsheet: (kind: ExportKind, period: Period | null) => Promise<SharedFile>;
  /** Returns an empty string if no device is in stock. */
  fetchPriceList: () => Promise<string>;
}

function waitForNetwork<Value>(promise: Promise<Value>): Promise<Value> {
  return withTimeout(promise.catch(throwNetworkError), EXPORT_TIMEOUT_MS);
}

export function useExportRequests(): ExportRequests {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { network } = useServices();
  const { syncClient, token } = useConnection();
  const storeId = useCurrentStore().id;
  const today = useToday();

  async function sendRequest(kind: ExportKind | 'price-list', query = ''): Promise<Response> {
    // The export must include the mutations that this phone has queued.
    await syncClient.waitForStoreSync(storeId);
    const url = `${network.apiUrl}${getExportUrlPath(storeId, kind)}?language=${language}${query}`;
    const headers = { authorization: `Bearer ${token}` };
    const response = await waitForNetwork(network.fetch(url, { headers }));
    if (!response.ok) {
      throw toResponseError(response.status, await waitForNetwork(response.text()));
    }
    return response;
  }

  async function fetchSpreadsheet(kind: ExportKind, period: Period | null): Promise<SharedFile> {
    const query = period ? `&startDate=${period.startDate}&endDate=${period.endDate}` : '';
    const dates = period ? `${period.startDate}_${addToDate(period.endDate, -1, 'day')}` : today;
    const response = await sendRequest(kind, query);
    return {
      fileName: `${t(`exporting.kinds.${kind}.fileName`)}-${dates}.xlsx`,
      mimeType: XLSX_MIME_TYPE,
      bytes: await waitForNetwork(readResponseBytes(response)),
    };
  }

  async function fetchPriceList(): Promise<string> {
    const response = await sendRequest('price-list');
    return waitForNetwork(response.text());
  }

  return { fetchSpreadsheet, fetchPriceList };
}
