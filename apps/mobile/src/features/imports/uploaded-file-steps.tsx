import type { ImportSettings } from '@phone-shop/domain';
import { useQuery } from '@tanstack/react-query';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api';
import { useConnection } from '../../data';
import { QueryBoundary } from '../../feedback';
import { EmptyState, ScrollBody } from '../../ui';
import { CommitStep } from './commit-step';
import { PreviewStep } from './preview/preview-step';
import { ResultStep } from './result-step';
import type { UploadedFile } from './use-file-upload';
import { useImportCommit } from './use-import-commit';

interface UploadedFileStepsProps {
  file: UploadedFile;
  onChangeFile: () => void;
}

export function UploadedFileSteps({ file, onChangeFile }: UploadedFileStepsProps): ReactNode {
  const { t } = useTranslation();
  const { api, syncClient } = useConnection();
  const { storeId, uploadId, fileName } = file;
  const [settings, setSettings] = useState<Partial<ImportSettings>>({});
  const [lastCommitId, setLastCommitId] = useState<string | null>(null);
  const { progress, startCommit, resumeCommit, clearProgress } = useImportCommit(file);
  const previewQuery = useQuery({
    queryKey: ['importPreview', uploadId, settings, lastCommitId],
    async queryFn() {
      // The server must know this phone's queued purchases to recognize them in the file.
      await syncClient.waitForStoreSync(storeId);
      return api.imports.preview.query({ ...settings, storeId, uploadId });
    },
  });

  function returnToPreview(commitId: string): void {
    setLastCommitId(commitId);
    clearProgress();
  }

  if (getErrorCode(progress?.error ?? previewQuery.error) === 'NOT_FOUND') {
    return (
      <ScrollBody>
        <EmptyState
          icon={FileXIcon}
          tone="neutral"
          title={t('imports.expiredTitle')}
          message={t('imports.expiredMessage')}
          action={{ label: t('imports.startAgain'), onPress: onChangeFile }}
        />
      </ScrollBody>
    );
  }
  if (progress?.status === 'finished') {
    return (
      <ResultStep
        progress={progress}
        onReturnToFile={() => returnToPreview(progress.commitId)}
        onChangeFile={onChangeFile}
      />
    );
  }
  if (progress) {
    return <CommitStep progress={progress} onResume={() => resumeCommit(progress)} />;
  }
  return (
    <QueryBoundary query={previewQuery}>
      {(preview) => (
        <PreviewStep
          fileName={fileName}
          preview={preview}
          onChangeFile={onChangeFile}
          onChangeSettings={setSettings}
          onConfirm={() => startCommit(preview)}
        />
      )}
    </QueryBoundary>
  );
}
