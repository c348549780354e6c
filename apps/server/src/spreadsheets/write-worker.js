// A worker thread loads its file without a TypeScript loader. write-spreadsheet.ts has the types.
import { parentPort, workerData } from 'node:worker_threads';
import writeXlsxFile from 'write-excel-file/node';

const CELL_FACTORIES = {
  // The text format keeps an IMEI from becoming a number, and `=…` a formula, even when edited.
  text: (value) => ({ type: String, value, format: '@' }),
  integer: (value) => ({ type: Number, value }),
  money: (kurus) => ({ type: Number, value: kurus / 100, format: '[$₺-41F]#,##0.00' }),
  percent: (percent) => ({ type: Number, value: percent / 100, format: '0%' }),
  date: (date) => ({ type: Date, value: new Date(date), format: 'dd.mm.yyyy' }),
  // A spreadsheet date has no time zone, and the library writes the UTC fields of a `Date`.
  localTime: (time) => ({ type: Date, value: new Date(`${time}Z`), format: 'dd.mm.yyyy hh:mm' }),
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

parentPort.postMessage(await writeXlsxFile(workerData.map(buildSheet)).toBuffer());
