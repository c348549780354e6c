import { getBusinessDate, type CountSummary } from '@phone-shop/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { ListRow, type ColorName } from '../../ui';
import { formatProgress, getFinishedProgress } from './count-progress';
import { ProgressRing } from './progress-ring';

export const FinishedCountRow = memo(function FinishedCountRow({
  count,
}: {
  count: CountSummary;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const progress = getFinishedProgress(count);

  function getOutcome(): { caption: string; captionColor: ColorName } {
    if (count.notCountedCount > 0) {
      const value = formatter.formatCount(count.notCountedCount);
      return { caption: t('counts.missing', { value }), captionColor: 'danger' };
    }
    const unexpectedCount = count.scanCounts.sold_found + count.scanCounts.unknown;
    if (unexpectedCount > 0) {
      const value = formatter.formatCount(unexpectedCount);
      return { caption: t('counts.toCheck', { value }), captionColor: 'warning' };
    }
    return { caption: t('counts.noDifferences'), captionColor: 'textMuted' };
  }

  return (
    <ListRow
      leading={<ProgressRing size="small" fraction={progress.fraction} />}
      title={formatter.formatDay(getBusinessDate(count.createdAt))}
      subtitle={formatProgress(progress, formatter)}
      isPending={count.version === null}
      hasChevron
      onPress={() => router.navigate(`/counts/${count.id}/report`)}
      {...getOutcome()}
    />
  );
});
