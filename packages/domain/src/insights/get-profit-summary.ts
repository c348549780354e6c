import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { periodSchema } from '../operations/schemas';
import { sumAmounts } from '../values/money';
import type { Period, PlainDate } from '../values/period';
import {
  listAccessoryEntries,
  listCashEntries,
  listDeviceEntries,
  PROFIT_LINES,
  type ProfitEntry,
  type ProfitLine,
} from './profit-entries';

interface LineTotals {
  line: ProfitLine;
  quantity: number;
  revenueKurus: number;
  costKurus: number;
  profitKurus: number;
}

type UnknownCostTotals = Pick<LineTotals, 'line' | 'quantity' | 'revenueKurus'>;

export interface ProfitSummary {
  /** Lets a screen label this result correctly while the next period's result is loading. */
  period: Period;
  profitKurus: number;
  /** The lines that have records. Their `profitKurus` values add up to the profit. */
  lines: LineTotals[];
  /** The records that the profit excludes because they have no cost. */
  unknownCostLines: UnknownCostTotals[];
  /** Holds only the dates that have a record. */
  profitByDate: Record<PlainDate, number>;
}

function sumLineField(
  entries: ProfitEntry[],
  line: ProfitLine,
  field: Exclude<keyof ProfitEntry, 'line' | 'businessDate'>,
): number {
  return sumAmounts(entries.filter((entry) => entry.line === line).map((entry) => entry[field]));
}

function getLineTotals(entries: ProfitEntry[], line: ProfitLine): LineTotals {
  const quantity = sumLineField(entries, line, 'quantity');
  const revenueKurus = sumLineField(entries, line, 'revenueKurus');
  const costKurus = sumLineField(entries, line, 'costKurus');
  return { line, quantity, revenueKurus, costKurus, profitKurus: revenueKurus - costKurus };
}

function getUnknownCostTotals(entries: ProfitEntry[], line: ProfitLine): UnknownCostTotals {
  return {
    line,
    quantity: sumLineField(entries, line, 'unknownCostQuantity'),
    revenueKurus: sumLineField(entries, line, 'unknownCostRevenueKurus'),
  };
}

function sumProfitByDate(entries: ProfitEntry[]): Record<PlainDate, number> {
  const profitByDate: Record<PlainDate, number> = {};
  for (const { businessDate, revenueKurus, costKurus } of entries) {
    profitByDate[businessDate] = (profitByDate[businessDate] ?? 0) + revenueKurus - costKurus;
  }
  return profitByDate;
}

export const getProfitSummary = defineQuery({
  permission: 'viewFinance',
  input: object({ period: periodSchema.required() }).exact(),

  async runQuery(context, { period }): Promise<ProfitSummary> {
    const entries = [
      ...(await listDeviceEntries(context, period)),
      ...(await listAccessoryEntries(context, period)),
      ...(await listCashEntries(context, period)),
    ];

    const lines = PROFIT_LINES.map((line) => getLineTotals(entries, line));
    const unknownCostLines = PROFIT_LINES.map((line) => getUnknownCostTotals(entries, line));
    return {
      period,
      profitKurus: sumAmounts(lines.map(({ profitKurus }) => profitKurus)),
      lines: lines.filter(({ quantity }) => quantity > 0),
      unknownCostLines: unknownCostLines.filter(({ quantity }) => quantity > 0),
      profitByDate: sumProfitByDate(entries),
    };
  },
});
