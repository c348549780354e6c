import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Button, DetailRow, EmptyState, RowGroup, ScrollBody } from '../../ui';
import type { CommitProgress } from './use-import-commit';

interface ResultStepProps {
  progress: CommitProgress;
  onReturnToFile: () => void;
  onChangeFile: () => void;
}

export function ResultStep({ progress, onReturnToFile, onChangeFile }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { addedCount, preview } = progress;
  const { rowCounts, sheetNames } = preview;
  const { kind } = preview.settings;
  // The commit also skips what another phone added after the preview.
  const skippedCount = rowCounts.skipped + rowCounts.accepted - addedCount;

  function openStock(): void {
    if (kind === 'devices') {
      router.dismissTo('/devices');
    } else {
      router.replace('/accessories');
    }
  }

  const footer = (
    <>
      <Button label={t(`imports.openStock.${kind}`)} onPress={openStock} />
      <Button variant="plain" label={t('imports.importAnotherFile')} onPress={onChangeFile} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <EmptyState
        icon={CheckIcon}
        tone="success"
        title={t(`imports.added.${kind}`, { count: addedCount, total: formatCount(addedCount) })}
        message={t('imports.addedMessage')}
      />
      <RowGroup>
        {skippedCount > 0 && (
          <DetailRow label={t('imports.skippedRows')} value={formatCount(skippedCount)} />
        )}
        {rowCounts.refused > 0 && (
          <DetailRow
            label={t('imports.refusedRows')}
            value={formatCount(rowCounts.refused)}
            valueColor="danger"
            hasChevron
            onPress={onReturnToFile}
          />
        )}
        {sheetNames.length > 1 && (
          <DetailRow
            label={t('imports.otherSheets')}
            value={formatCount(sheetNames.length - 1)}
            hasChevron
            onPress={onReturnToFile}
          />
        )}
      </RowGroup>
    </ScrollBody>
  );
}
