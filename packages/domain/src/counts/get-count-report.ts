import { object, string } from 'yup';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { pageFields, type Page, type PageCursor } from '../operations/pagination';
import { idSchema, searchSchema } from '../operations/schemas';
import { countInputSchema, getCountOrThrow } from './count-records';
import { getCountSummary } from './count-summaries';
import { fetchReportRows } from './report-rows';
import {
  REPORT_SECTIONS,
  type CountReport,
  type ReportRow,
  type ReportSection,
} from './report-types';
import type { StockCountRow } from './tables';

const READ_BATCH_SIZE = 2000;

async function listSectionRows(
  context: QueryContext,
  count: StockCountRow,
  section: ReportSection,
): Promise<ReportRow[]> {
  const rows: ReportRow[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<ReportRow> = await fetchReportRows(context, count, {
      section,
      cursor,
      limit: READ_BATCH_SIZE,
    });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** Returns every row of the report. A screen pages through one section with `listCountRows`. */
export const getCountReport = defineQuery({
  permission: 'member',
  input: countInputSchema,

  async runQuery(context, { countId }): Promise<CountReport> {
    const count = await getCountSummary(context, countId);
    return {
      count,
      sections: {
        counted: await listSectionRows(context, count, 'counted'),
        not_counted: await listSectionRows(context, count, 'not_counted'),
        sold_found: await listSectionRows(context, count, 'sold_found'),
        unknown: await listSectionRows(context, count, 'unknown'),
      },
    };
  },
});

export const listCountRows = defineQuery({
  permission: 'member',
  input: object({
    countId: idSchema.required(),
    section: string().oneOf(REPORT_SECTIONS).required(),
    search: searchSchema,
    ...pageFields,
  }).exact(),

  async runQuery(context, { countId, ...request }) {
    return fetchReportRows(context, await getCountOrThrow(context, countId), request);
  },
});
