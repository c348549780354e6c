import { getBusinessDate, XLSX_MIME_TYPE, type CountReport } from '@phone-shop/domain';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore } from '../../../data';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, MenuSheet, useShowToast, type MenuItem } from '../../../ui';
import { renderReportHtml } from './report-html';
import { createReportSpreadsheet } from './report-spreadsheet';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: XLSX_MIME_TYPE,
};

type FileFormat = keyof typeof MIME_TYPES;

function useShareReport(countId: string): (format: FileFormat) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { pdf, sharing } = useServices();
  const { syncClient } = useConnection();
  const store = useCurrentStore();

  function createFile(report: CountReport, format: FileFormat): Promise<Uint8Array> {
    return format === 'pdf'
      ? pdf.renderPdf(renderReportHtml(report, store, formatter))
      : createReportSpreadsheet(report);
  }

  return async (format) => {
    const report = await syncClient.runQuery(store.id, 'counts.report', { countId });
    const date = getBusinessDate(report.count.createdAt);
    await sharing.shareFile({
      fileName: `${t('counts.export.fileName')}-${date}.${format}`,
      mimeType: MIME_TYPES[format],
      bytes: await createFile(report, format),
    });
  };
}

export function ExportButton({ countId }: { countId: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { mutate: shareReport, isPending } = useMutation({
    mutationFn: useShareReport(countId),
    onError: () => showToast({ message: t('counts.export.failed'), isError: true }),
  });

  const menuItems: MenuItem[] = [
    {
      label: t('counts.export.pdf'),
      description: t('counts.export.pdfDescription'),
      icon: FileTextIcon,
      onSelect: () => shareReport('pdf'),
    },
    {
      label: t('counts.export.spreadsheet'),
      description: t('counts.export.spreadsheetDescription'),
      icon: FileSpreadsheetIcon,
      onSelect: () => shareReport('xlsx'),
    },
  ];
  return (
    <>
      <Button
        variant="secondary"
        icon={ShareIcon}
        label={t(isPending ? 'counts.export.preparing' : 'counts.export.title')}
        isDisabled={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('counts.export.title')}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
