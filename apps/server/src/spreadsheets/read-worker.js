// A worker thread loads its file without a TypeScript loader. read-spreadsheet.ts has the types.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { readCellOverrides } from './xlsx-cell-overrides.js';

const CHARDET_OPTIONS = {
  // Among all encodings, upper-case Turkish is detected as Cyrillic.
  includeEncodings: ['utf-8', 'utf-16', 'cp1254'],
  noMatchEncoding: 'cp1254',
  // The first non-ASCII byte can be anywhere in the file.
  maxBytes: Number.MAX_SAFE_INTEGER,
};
const DELIMITERS = [';', '\t', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;

const { bytes, format, limits, foreignCurrencyPattern } = workerData;
let filledRowCount = 0;
let textLength = 0;

class RefusalError extends Error {
  constructor(refusal) {
    super(`The file is refused with cause=${refusal.cause}`);
    this.refusal = refusal;
  }
}

function toCell(value) {
  if (value instanceof Date) {
    // A number with a date format can be outside the range of `Date`.
    return value.toJSON()?.split('T')[0] ?? '###';
  }
  if (typeof value === 'number') {
    return value;
  }
  const text = String(value ?? '').replace(/\s+/g, ' ');
  return text.trim().slice(0, limits.maxCellLength);
}

/** Skips an empty row. Throws at the first row that exceeds a limit, which ends the parsing. */
function appendRow(rows, rowNumber, values) {
  const cells = values.map(toCell);
  if (cells.every((cell) => cell === '')) {
    return;
  }
  filledRowCount += 1;
  textLength += cells.join('').length;
  if (textLength > limits.maxTextLength) {
    throw new RefusalError({ cause: 'too_large' });
  }
  if (filledRowCount > limits.maxRowCount) {
    throw new RefusalError({ cause: 'too_many_rows' });
  }
  if (cells.length > limits.maxColumnCount) {
    throw new RefusalError({ cause: 'too_many_columns' });
  }
  rows.push({ rowNumber, cells });
}

/** Papa's own detection prefers a constant cell count, so a title row makes it choose commas. */
function chooseDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), { delimiter });
    const splitRows = data.filter((cells) => cells.length > 1);
    return { delimiter, rowCount: splitRows.length, cellCount: splitRows.flat().length };
  });
  candidates.sort(
    (left, right) => right.rowCount - left.rowCount || right.cellCount - left.cellCount,
  );
  return candidates[0].delimiter;
}

/** Counts the lines that have an ASCII letter or digit, which needs no knowledge of the encoding. */
function countFilledLines() {
  return Buffer.from(bytes).toString('latin1').match(/\w.*/g)?.length ?? 0;
}

function readCsvSheets() {
  // Decoding a large file takes seconds, so the row limit is checked first.
  if (countFilledLines() > limits.maxRowCount) {
    throw new RefusalError({ cause: 'too_many_rows' });
  }
  const decodedText = iconv.decode(bytes, chardet.detect(bytes, CHARDET_OPTIONS).encoding);
  // Excel hides a leading `sep=;` line, so it has no row number.
  const text = decodedText.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: chooseDelimiter(text),
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new RefusalError({ cause: 'unclosed_quote', rowNumber });
      }
      appendRow(rows, rowNumber, data);
    },
  });
  return [{ name: '', rows }];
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

function applyCellOverrides(data, overrides) {
  const columnCount = data[0]?.length ?? 0;
  for (const { rowIndex, columnIndex, text } of overrides) {
    // A column after `columnCount` has no title and no value, so no field can be mapped to it.
    if (columnIndex < columnCount) {
      // `data` lacks the trailing rows that have only error cells.
      data[rowIndex] ??= Array(columnCount).fill(null);
      data[rowIndex][columnIndex] = text;
    }
  }
}

async function readXlsxSheets() {
  if (countUnpackedBytes() > limits.maxUnpackedBytes) {
    throw new RefusalError({ cause: 'too_large' });
  }
  const sheets = await readXlsxFile(bytes);
  const overridesBySheetName = readCellOverrides(bytes, foreignCurrencyPattern);
  return sheets.map(({ sheet, data }) => {
    applyCellOverrides(data, overridesBySheetName.get(sheet));
    const rows = [];
    data.forEach((values, index) => appendRow(rows, index + 1, values));
    return { name: sheet, rows };
  });
}

function serializeBatches(rows) {
  const batches = [];
  for (let index = 0; index < rows.length; index += limits.batchRowCount) {
    batches.push(JSON.stringify(rows.slice(index, index + limits.batchRowCount)));
  }
  return batches;
}

async function readSheets() {
  const sheets = format === 'xlsx' ? await readXlsxSheets() : readCsvSheets();
  if (filledRowCount === 0) {
    throw new RefusalError({ cause: 'empty' });
  }
  return sheets
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, rows }) => ({ name, serializedBatches: serializeBatches(rows) }));
}

try {
  parentPort.postMessage({ sheets: await readSheets() });
} catch (error) {
  const refusal = error instanceof RefusalError ? error.refusal : { cause: 'unreadable' };
  parentPort.postMessage({ refusal });
}
