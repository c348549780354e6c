import {
  getBusinessDate,
  html,
  REPORT_SECTIONS,
  type AccountStore,
  type CountReport,
  type CountSummary,
  type Html,
  type ReportRow,
  type ReportSection,
  type Timestamp,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { joinDetails, type Formatter } from '../../../i18n';
import {
  renderFigures,
  renderSignatures,
  renderTable,
  type TableColumn,
} from '../../../pdf-templates/blocks';
import { renderPage } from '../../../pdf-templates/page';
import { formatProgress, getFinishedProgress, getSectionSize } from '../count-progress';
import { EXPORT_SECTIONS, formatRowDevice, getRowIdentifier } from './export-rows';

function formatFullTime(
  timestamp: Timestamp | null,
  { formatDate, formatTime }: Formatter,
): string {
  return timestamp ? `${formatDate(getBusinessDate(timestamp))} ${formatTime(timestamp)}` : '–';
}

function getColumns(section: ReportSection, formatter: Formatter): TableColumn<ReportRow>[] {
  const scanColumns: TableColumn<ReportRow>[] = [
    {
      title: t('counts.export.scannedAt'),
      widthPercent: 19,
      isNumeric: true,
      getValue: (row) => formatFullTime(row.scannedAt, formatter),
    },
    {
      title: t('counts.export.duplicateCount'),
      widthPercent: 10,
      isNumeric: true,
      getValue: (row) => row.duplicateCount > 0 && row.duplicateCount,
    },
  ];
  if (section === 'unknown') {
    return [{ title: t('counts.export.code'), getValue: getRowIdentifier }, ...scanColumns];
  }
  return [
    { title: t('counts.export.device'), getValue: formatRowDevice },
    { title: t('counts.export.identifier'), widthPercent: 20, getValue: getRowIdentifier },
    {
      title: t('counts.export.listPrice'),
      widthPercent: 15,
      isNumeric: true,
      getValue: (row) => row.listPriceKurus !== null && formatter.formatMoney(row.listPriceKurus),
    },
    ...scanColumns,
  ];
}

function renderSummary(count: CountSummary, formatter: Formatter): Html {
  const { formatCount, formatMoney } = formatter;
  const sectionFigures = REPORT_SECTIONS.map((section) => ({
    label: t(`counts.sections.${section}`),
    value: formatCount(getSectionSize(count, section)),
  }));
  const duplicateFigure = {
    label: t('counts.export.duplicateCount'),
    value: formatCount(count.scanCounts.duplicate),
  };
  const valueText = t('counts.export.notCountedValue', {
    amount: formatMoney(count.notCountedValueKurus),
  });
  return html`
    <h2>${formatProgress(getFinishedProgress(count), formatter)}</h2>
    ${renderFigures([...sectionFigures, duplicateFigure])}
    ${count.notCountedValueKurus > 0 && html`<p>${valueText}</p>`}
  `;
}

export function renderReportHtml(
  { count, sections }: CountReport,
  store: AccountStore,
  formatter: Formatter,
): string {
  const tables = EXPORT_SECTIONS.filter((section) => sections[section].length > 0).map(
    (section) => html`
      <h2>${t(`counts.sections.${section}`)}</h2>
      ${renderTable(getColumns(section, formatter), sections[section])}
    `,
  );
  const signatures = renderSignatures([
    joinDetails(t('counts.export.countedBy'), count.createdByName),
    t('counts.export.approvedBy'),
  ]);
  return renderPage({
    language: formatter.language,
    store,
    title: t('counts.reportTitle'),
    subtitle: `${formatFullTime(count.createdAt, formatter)} – ${formatFullTime(count.finishedAt, formatter)}`,
    body: [renderSummary(count, formatter), tables, signatures],
  });
}
