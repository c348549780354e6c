import { usePreventRemove } from 'expo-router/react-navigation';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, useFormat } from '../../i18n';
import {
  Button,
  Card,
  Column,
  FieldMessage,
  IconCircle,
  ProgressBar,
  ScrollBody,
  Text,
  useShowToast,
} from '../../ui';
import type { CommitProgress } from './use-import-commit';

interface CommitStepProps {
  progress: CommitProgress;
  onResume: () => Promise<void>;
}

export function CommitStep({ progress, onResume }: CommitStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const showToast = useShowToast();
  const { preview, batchIndex, addedCount, status, error } = progress;
  const isFailed = status === 'failed';
  const title = t(isFailed ? 'imports.interruptedTitle' : 'imports.runningTitle');
  usePreventRemove(!isFailed, () => showToast({ message: t('imports.runningMessage') }));

  const footer = isFailed && (
    <>
      <FieldMessage message={getErrorMessage(error)} />
      <Button label={t('imports.resume')} onPress={onResume} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <Column isFlexible gap="xl" justify="center">
        <Column gap="sm" align="center">
          <IconCircle
            icon={isFailed ? CircleAlertIcon : FileDownIcon}
            tone={isFailed ? 'warning' : 'accent'}
            size={72}
          />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {t(isFailed ? 'imports.interruptedMessage' : 'imports.runningMessage')}
          </Text>
        </Column>
        <Card>
          <Text variant="headline" isTabular>
            {t('imports.progress', {
              addedCount: formatCount(addedCount),
              totalCount: formatCount(preview.rowCounts.accepted),
            })}
          </Text>
          <ProgressBar label={title} fraction={batchIndex / preview.batchCount} />
        </Card>
      </Column>
    </ScrollBody>
  );
}
