import {
  EXPORT_KINDS,
  EXPORT_PERMISSIONS,
  getExportUrlPath,
  LANGUAGES,
  periodSchema,
  validateInput,
  XLSX_MIME_TYPE,
  type ExportKind,
} from '@phone-shop/domain';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { authorizeStoreRequest } from '../api/authorize-store-request';
import type { ServerContext } from '../server-context';
import { writeSpreadsheet, type OutputSheet } from '../spreadsheets/write-spreadsheet';
import type { ExportContext } from './build-sheet';
import { buildCashSheet, buildMovementSheet, buildTransactionSheet } from './period-sheets';
import { buildPriceList } from './price-list';
import { buildAccessorySheet, buildCustomerSheet, buildDeviceSheet } from './record-sheets';

type SheetBuilder = (context: ExportContext) => Promise<OutputSheet>;

const SHEET_BUILDERS: Record<ExportKind, SheetBuilder[]> = {
  devices: [buildDeviceSheet],
  accessories: [buildAccessorySheet],
  customers: [buildCustomerSheet],
  transactions: [buildTransactionSheet, buildMovementSheet],
  cash: [buildCashSheet],
};

const languageSchema = object({ language: string().oneOf(LANGUAGES).required() });

function parseQuery(query: unknown): Pick<ExportContext, 'language' | 'period'> {
  const { language, ...dates } = validateInput(languageSchema, query);
  const hasPeriod = Object.keys(dates).length > 0;
  return { language, period: hasPeriod ? validateInput(periodSchema, dates) : null };
}

export function registerExportRoutes(app: FastifyInstance, server: ServerContext): void {
  for (const kind of EXPORT_KINDS) {
    app.get(getExportUrlPath(':storeId', kind), async (request, reply) => {
      const access = await authorizeStoreRequest(server, request, EXPORT_PERMISSIONS[kind]);
      const context = { ...access, ...parseQuery(request.query) };
      const sheets = await Promise.all(
        SHEET_BUILDERS[kind].map((buildSheet) => buildSheet(context)),
      );
      const file = await writeSpreadsheet(sheets);
      return reply.type(XLSX_MIME_TYPE).header('cache-control', 'no-store').send(file);
    });
  }

  app.get(getExportUrlPath(':storeId', 'price-list'), async (request, reply) => {
    const { storeId } = await authorizeStoreRequest(server, request, 'member');
    const { language } = validateInput(languageSchema.exact(), request.query);
    const text = await buildPriceList(server, storeId, language);
    return reply.header('cache-control', 'no-store').send(text);
  });
}
