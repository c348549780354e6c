import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBoundary } from '../../feedback';
import { Screen } from '../../ui';
import { FileStep } from './file-step';
import { UploadedFileSteps } from './uploaded-file-steps';
import type { UploadedFile } from './use-file-upload';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<UploadedFile | null>(null);
  return (
    <Screen title={t('settings.import')}>
      <PermissionBoundary permission="owner">
        {file ? (
          <UploadedFileSteps file={file} onChangeFile={() => setFile(null)} />
        ) : (
          <FileStep onUploaded={setFile} />
        )}
      </PermissionBoundary>
    </Screen>
  );
}
