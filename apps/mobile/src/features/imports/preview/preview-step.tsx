import {
  listMissingFields,
  ROW_OUTCOMES,
  type ColumnFields,
  type ImportPreview,
  type RowOutcome,
} from '@phone-shop/domain';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../data';
import { OfflineReason } from '../../../forms';
import { useFormat } from '../../../i18n';
import { Button, CardList, ChipGroup, EmptyState, Footer, Notice, ScrollBody } from '../../../ui';
import { ColumnsSheet } from './columns-sheet';
import { FileCard, type FileCardProps } from './file-card';
import { PreviewRow } from './preview-row';

const DEFAULT_OUTCOME_ORDER: RowOutcome[] = ['accepted', 'refused', 'skipped'];

interface PreviewListProps {
  preview: ImportPreview;
  fileCard: ReactNode;
  onConfirm: () => Promise<void>;
}

function PreviewList({ preview, fileCard, onConfirm }: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const isOffline = useIsOffline();
  const { rowCounts, settings } = preview;
  const [outcome, setOutcome] = useState(
    DEFAULT_OUTCOME_ORDER.find((value) => rowCounts[value] > 0) ?? 'accepted',
  );
  const rows = preview.rows[outcome].map((row) => ({ ...row, id: String(row.rowNumber) }));
  const outcomeOptions = ROW_OUTCOMES.map((value) => ({
    value,
    label: t(`imports.outcomes.${value}`, { total: formatCount(rowCounts[value]) }),
  }));
  const confirmLabel = t(`imports.confirm.${settings.kind}`, {
    count: rowCounts.accepted,
    total: formatCount(rowCounts.accepted),
  });

  const header = (
    <>
      {fileCard}
      <ChipGroup
        label={t('imports.rows')}
        options={outcomeOptions}
        value={outcome}
        onChange={setOutcome}
      />
      {outcome === 'refused' && rows.length > 0 && <Notice message={t('imports.refusedHint')} />}
      {rows.length < rowCounts[outcome] && (
        <Notice tone="neutral" message={t('imports.truncated', { rowCount: rows.length })} />
      )}
    </>
  );
  return (
    <>
      <CardList
        items={rows}
        header={header}
        renderRow={(row) => <PreviewRow row={row} />}
        emptyState={
          <EmptyState
            icon={FileSpreadsheetIcon}
            tone="neutral"
            title={t(`imports.emptyTitles.${outcome}`)}
            message={t(`imports.emptyMessages.${outcome}`)}
          />
        }
      />
      {rowCounts.accepted > 0 && (
        <Footer>
          <OfflineReason />
          <Button label={confirmLabel} isDisabled={isOffline} onPress={onConfirm} />
        </Footer>
      )}
    </>
  );
}

type PreviewStepProps = Omit<FileCardProps, 'onOpenColumns'> & Pick<PreviewListProps, 'onConfirm'>;

export function PreviewStep({ onConfirm, ...fileCardProps }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { preview, onChangeSettings } = fileCardProps;
  const { settings } = preview;
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const missingFieldNames = listMissingFields(settings.kind, settings.columnFields).map((field) =>
    t(`imports.fields.${field}`),
  );

  function openColumns(): void {
    setIsColumnsSheetOpen(true);
  }

  function applyColumnFields(columnFields: ColumnFields): void {
    setIsColumnsSheetOpen(false);
    if (columnFields !== settings.columnFields) {
      onChangeSettings({ ...settings, columnFields });
    }
  }

  const fileCard = <FileCard {...fileCardProps} onOpenColumns={openColumns} />;
  return (
    <>
      {missingFieldNames.length > 0 ? (
        <ScrollBody footer={<Button label={t('imports.matchColumns')} onPress={openColumns} />}>
          {fileCard}
          <EmptyState
            icon={CircleAlertIcon}
            tone="caution"
            title={t('imports.missingColumnsTitle')}
            message={t('imports.missingColumnsMessage', { names: missingFieldNames.join(', ') })}
          />
        </ScrollBody>
      ) : (
        <PreviewList preview={preview} fileCard={fileCard} onConfirm={onConfirm} />
      )}
      {isColumnsSheetOpen && <ColumnsSheet preview={preview} onClose={applyColumnFields} />}
    </>
  );
}
