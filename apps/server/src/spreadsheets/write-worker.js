// A worker thread loads its file without a TypeScript loader. write-spreadsheet.ts has the types.
import { parentPort, workerData } from 'node:worker_threads';
import writeXlsxFile from 'write-excel-file/node';

const { sheets, formats } = workerData;

const CELL_FACTORIES = {
  text: (value) => ({ type: String, value, format: formats.text }),
  integer: (value) => ({ type: Number, value }),
  money: (kurus) => ({ type: Number, value: kurus / 100, format: formats.money }),
  percent: (percent) => ({ type: Number, value: percent / 100, format: formats.percent }),
  date: (date) => ({ type: Date, value: new Date(date), format: formats.date }),
  // A spreadsheet date has no time zone, and the library writes the UTC fields of a `Date`.
  localTime: (time) => ({ type: Date, value: new Date(`${time}Z`), format: formats.localTime }),
};

function buildSheet({ name, columns, rows }) {
  const header = columns.map(({ title }) => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map((values) =>
    values.map((value, index) =>
      value === null ? null : CELL_FACTORIES[columns[index].type](value),
    ),
  );
  return {
    sheet: name,
    data: [header, ...body],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  };
}

parentPort.postMessage(await writeXlsxFile(sheets.map(buildSheet)).toBuffer());
