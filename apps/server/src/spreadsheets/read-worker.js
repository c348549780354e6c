// A worker thread loads its file without a TypeScript loader. read-spreadsheet.ts has the types.
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { parentPort, workerData } from 'node:worker_threads';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';

const DELIMITERS = [';', '\t', ',', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 50;

const { bytes, format, limits } = workerData;

class RefusalError extends Error {
  constructor(refusal) {
    super(`The file is refused with cause=${refusal.cause}`);
    this.refusal = refusal;
  }
}

/** Papa's own detection prefers a constant cell count, so a title row makes it choose commas. */
function chooseDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: DELIMITER_SAMPLE_ROW_COUNT });
    const splitRows = data.filter((cells) => cells.length > 1);
    return { delimiter, rowCount: splitRows.length, cellCount: splitRows.flat().length };
  });
  candidates.sort(
    (left, right) => right.rowCount - left.rowCount || right.cellCount - left.cellCount,
  );
  return candidates[0].delimiter;
}

async function readCsvSheets() {
  const decoder = new AutoDetectDecoderStream({
    defaultEncoding: 'windows-1254',
    minConfidence: 0.96,
    consumeSize: bytes.length,
  });
  const decodedText = await readText(Readable.from(Buffer.from(bytes)).pipe(decoder));
  // Excel hides a leading `sep=;` line, so it has no row number.
  const text = decodedText.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const { data, errors } = Papa.parse(text, { delimiter: chooseDelimiter(text) });
  if (errors.length > 0) {
    throw new RefusalError({ cause: 'unclosed_quote', rowNumber: errors[0].row + 1 });
  }
  return [{ sheet: '', data }];
}

/** Sums the declared sizes without inflating. The reader never allocates more than they state. */
function countUnpackedBytes() {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

function readXlsxSheets() {
  if (countUnpackedBytes() > limits.maxUnpackedBytes) {
    throw new RefusalError({ cause: 'too_large' });
  }
  return readXlsxFile(bytes);
}

function toCell(value) {
  if (value instanceof Date) {
    // A number with a date format can be outside the range of `Date`.
    return value.toJSON()?.split('T')[0] ?? '###';
  }
  return typeof value === 'number' ? value : String(value ?? '').trim();
}

function listFilledRows(data) {
  return data.flatMap((values, index) => {
    const cells = values.map(toCell);
    return cells.some((cell) => cell !== '') ? [{ rowNumber: index + 1, cells }] : [];
  });
}

function assertWithinLimits(rows) {
  if (rows.length === 0) {
    throw new RefusalError({ cause: 'empty' });
  }
  if (rows.length > limits.maxRowCount) {
    throw new RefusalError({ cause: 'too_many_rows' });
  }
  if (rows.some(({ cells }) => cells.length > limits.maxColumnCount)) {
    throw new RefusalError({ cause: 'too_many_columns' });
  }
}

function serializeBatches(rows) {
  const batches = [];
  for (let index = 0; index < rows.length; index += limits.batchRowCount) {
    batches.push(JSON.stringify(rows.slice(index, index + limits.batchRowCount)));
  }
  return batches;
}

async function readSheets() {
  const fileSheets = await (format === 'xlsx' ? readXlsxSheets() : readCsvSheets());
  const sheets = fileSheets
    .map(({ sheet, data }) => ({ name: sheet, rows: listFilledRows(data) }))
    .filter(({ rows }) => rows.length > 0);
  assertWithinLimits(sheets.flatMap(({ rows }) => rows));
  return sheets.map(({ name, rows }) => ({ name, serializedBatches: serializeBatches(rows) }));
}

try {
  parentPort.postMessage({ sheets: await readSheets() });
} catch (error) {
  const refusal = error instanceof RefusalError ? error.refusal : { cause: 'unreadable' };
  parentPort.postMessage({ refusal });
}
