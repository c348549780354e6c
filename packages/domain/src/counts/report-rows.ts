import { sql, type AliasedRawBuilder } from 'kysely';
import { buildDeviceSearchCondition } from '../devices/search-condition';
import type { QueryContext } from '../operations/context';
import { fetchPage, type Page, type PageCursor } from '../operations/pagination';
import type { Timestamp } from '../values/period';
import {
  REPORT_DEVICE_COLUMNS,
  type ReportDevice,
  type ReportRow,
  type ReportSection,
} from './report-types';
import { buildNotCountedCondition } from './stock-conditions';
import type { ScanResult, StockCountRow } from './tables';

interface RowRequest {
  section: ReportSection;
  /** Filters the devices that an unfinished count has still to find. */
  search?: string;
  cursor?: PageCursor | null;
  limit?: number;
}

interface SourceRow extends Pick<ReportRow, 'id' | 'listPriceKurus' | 'scannedAt'> {
  deviceId: string | null;
  code?: string;
  duplicateCount?: number;
}

export async function loadReportDevices(
  context: QueryContext,
  rows: { deviceId: string | null }[],
): Promise<Map<string | null, ReportDevice>> {
  const deviceIds = rows.flatMap(({ deviceId }) => deviceId ?? []);
  if (deviceIds.length === 0) {
    return new Map();
  }
  const devices = await context.database
    .selectFrom('device')
    .select(REPORT_DEVICE_COLUMNS)
    .where('storeId', '=', context.storeId)
    .where('id', 'in', deviceIds)
    .execute();
  return new Map(devices.map((device) => [device.id, device]));
}

function selectEarlierScanTime(
  count: StockCountRow,
  deviceIdColumn: string,
): AliasedRawBuilder<Timestamp | null, 'scannedAt'> {
  return sql<Timestamp | null>`(
    select max(scan."createdAt") from "countScan" as scan
    where scan."deviceId" = ${sql.ref(deviceIdColumn)}
      and scan."createdAt" < ${count.createdAt} and scan."deletedAt" is null
  )`.as('scannedAt');
}

function fetchScans(
  context: QueryContext,
  count: StockCountRow,
  result: ScanResult,
  request: RowRequest,
): Promise<Page<SourceRow>> {
  const duplicateCount = sql<number>`(
    select count(*) - 1 from "countScan" as scan
    where scan."countId" = "countScan"."countId"
      and scan."matchKey" = "countScan"."matchKey" and scan."deletedAt" is null
  )`;
  const query = context.database
    .selectFrom('countScan')
    .select(['id', 'createdAt', 'createdAt as scannedAt', 'deviceId', 'code', 'listPriceKurus'])
    .select(duplicateCount.as('duplicateCount'))
    .where('countId', '=', count.id)
    .where('result', '=', result)
    .where('deletedAt', 'is', null);
  return fetchPage(query, { table: 'countScan', timestampColumn: 'createdAt' }, request);
}

function fetchMissingDevices(
  context: QueryContext,
  count: StockCountRow,
  request: RowRequest,
): Promise<Page<SourceRow>> {
  const query = context.database
    .selectFrom('countMissingDevice')
    .select(['id', 'stockedAt', 'deviceId', 'listPriceKurus'])
    .select(selectEarlierScanTime(count, 'countMissingDevice.deviceId'))
    .where('countId', '=', count.id)
    .where('deletedAt', 'is', null);
  return fetchPage(query, { table: 'countMissingDevice', timestampColumn: 'stockedAt' }, request);
}

function fetchRemainingDevices(
  context: QueryContext,
  count: StockCountRow,
  request: RowRequest,
): Promise<Page<SourceRow>> {
  let query = context.database
    .selectFrom('device')
    .select(['id', 'statusChangedAt', 'id as deviceId', 'listPriceKurus'])
    .select(selectEarlierScanTime(count, 'device.id'))
    .where('storeId', '=', context.storeId)
    .where('status', '=', 'in_stock')
    .where('deletedAt', 'is', null)
    .where(buildNotCountedCondition(count.id));
  if (request.search) {
    query = query.where(buildDeviceSearchCondition(context.storeId, request.search));
  }
  return fetchPage(query, { table: 'device', timestampColumn: 'statusChangedAt' }, request);
}

function fetchSourceRows(
  context: QueryContext,
  count: StockCountRow,
  request: RowRequest,
): Promise<Page<SourceRow>> {
  if (request.section !== 'not_counted') {
    return fetchScans(context, count, request.section, request);
  }
  return count.status === 'finished'
    ? fetchMissingDevices(context, count, request)
    : fetchRemainingDevices(context, count, request);
}

export async function fetchReportRows(
  context: QueryContext,
  count: StockCountRow,
  request: RowRequest,
): Promise<Page<ReportRow>> {
  const page = await fetchSourceRows(context, count, request);
  const devices = await loadReportDevices(context, page.items);
  const items = page.items.map((row) => ({
    id: row.id,
    device: devices.get(row.deviceId) ?? null,
    code: row.code ?? null,
    listPriceKurus: row.listPriceKurus,
    duplicateCount: row.duplicateCount ?? 0,
    scannedAt: row.scannedAt,
  }));
  return { items, nextCursor: page.nextCursor };
}
