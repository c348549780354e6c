import { CELL_FORMATS } from '@phone-shop/domain';
import { runWorker } from './run-worker';

/** `money` is in kuruş, `date` is `YYYY-MM-DD` and `localTime` is `YYYY-MM-DDTHH:mm:ss`. */
export type ColumnType = 'text' | 'integer' | 'money' | 'percent' | 'date' | 'localTime';

export type CellValue = string | number | null;

export interface OutputSheet {
  name: string;
  columns: { title: string; type: ColumnType; width: number }[];
  rows: CellValue[][];
}

export async function writeSpreadsheet(sheets: OutputSheet[]): Promise<Buffer> {
  const bytes = await runWorker<Uint8Array>({
    url: new URL('./write-worker.js', import.meta.url),
    workerData: { sheets, formats: CELL_FORMATS },
    maxHeapMegabytes: 1024,
  });
  return Buffer.from(bytes);
}
