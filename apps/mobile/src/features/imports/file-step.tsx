import { MAX_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '@phone-shop/domain';
import EyeIcon from 'lucide-react-native/icons/eye';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import PackageIcon from 'lucide-react-native/icons/package';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data';
import { OfflineReason } from '../../forms';
import { useFormat } from '../../i18n';
import {
  Button,
  Card,
  Column,
  FieldMessage,
  IconCircle,
  ListRow,
  ProgressBar,
  RowGroup,
  ScrollBody,
  Text,
} from '../../ui';
import { SampleSheet } from './sample-sheet';
import { useFileUpload, type UploadedFile } from './use-file-upload';

const TIPS = [
  { name: 'devices', icon: SmartphoneIcon },
  { name: 'accessories', icon: PackageIcon },
  { name: 'preview', icon: EyeIcon },
] as const;

function UploadProgress({ fileName, fraction }: { fileName: string; fraction: number }): ReactNode {
  const { t } = useTranslation();
  const label = t(fraction < 1 ? 'imports.uploading' : 'imports.reading', { fileName });
  return (
    <>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}

export function FileStep({ onUploaded }: { onUploaded: (file: UploadedFile) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const isOffline = useIsOffline();
  const { progress, errorMessage, chooseFile } = useFileUpload(onUploaded);

  const footer = (
    <>
      {isOffline ? <OfflineReason /> : <FieldMessage message={errorMessage} />}
      {progress && <UploadProgress {...progress} />}
      <Button
        icon={FileSpreadsheetIcon}
        label={t('imports.chooseFile')}
        isDisabled={isOffline}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <Card>
        <SampleSheet />
        <Column gap="xs">
          <Text role="heading" variant="title">
            {t('imports.introTitle')}
          </Text>
          <Text color="textMuted">{t('imports.introMessage')}</Text>
        </Column>
      </Card>
      <RowGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} tone="accent" />}
            title={t(`imports.tips.${name}.title`)}
            subtitle={t(`imports.tips.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('imports.limits', {
          maxMegabytes: MAX_FILE_BYTES / 1024 ** 2,
          maxRowCount: formatCount(MAX_IMPORT_ROW_COUNT),
        })}
      </Text>
    </ScrollBody>
  );
}
