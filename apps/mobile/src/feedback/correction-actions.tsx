import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../data';
import { Button, Row, Text } from '../ui';

interface CorrectionActionsProps {
  onCorrect?: () => void;
  onDelete: () => Promise<void>;
  /** Why the record cannot be deleted, if it cannot. */
  deleteDisabledReason?: string | null;
}

/** The Correct and Delete buttons of a money record, each shown only with its permission. */
export function CorrectionActions({
  onCorrect,
  onDelete,
  deleteDisabledReason,
}: CorrectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const canCorrect = useHasPermission('editPrices');
  const canDelete = useHasPermission('deleteRecords');

  if (!canCorrect && !canDelete) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('common.askOwnerToCorrect')}
      </Text>
    );
  }
  return (
    <>
      <Row gap="sm" align="stretch">
        {canCorrect && onCorrect && (
          <Button
            isFlexible
            variant="secondary"
            icon={PencilIcon}
            label={t('common.correct')}
            onPress={onCorrect}
          />
        )}
        {canDelete && (
          <Button
            isFlexible
            variant="danger"
            icon={TrashIcon}
            label={t('common.delete')}
            isDisabled={Boolean(deleteDisabledReason)}
            onPress={onDelete}
          />
        )}
      </Row>
      {canDelete && Boolean(deleteDisabledReason) && (
        <Text variant="caption" color="textMuted" align="center">
          {deleteDisabledReason}
        </Text>
      )}
    </>
  );
}
