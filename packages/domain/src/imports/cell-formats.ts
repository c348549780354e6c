/** The number formats of the spreadsheets that the server and the app write. */
export const CELL_FORMATS = {
  // The text format keeps an IMEI from becoming a number, and `=…` a formula, even when edited.
  text: '@',
  money: '[$₺-41F]#,##0.00',
  percent: '0%',
  date: 'dd.mm.yyyy',
  localTime: 'dd.mm.yyyy hh:mm',
};
