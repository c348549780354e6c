import type { CountSummary, ReportSection } from '@phone-shop/domain';
import { t } from 'i18next';
import type { Formatter } from '../../i18n';

export interface CountProgress {
  countedCount: number;
  remainingCount: number;
  expectedCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export function createProgress(countedCount: number, remainingCount: number): CountProgress {
  const expectedCount = countedCount + remainingCount;
  const fraction = expectedCount === 0 ? 0 : countedCount / expectedCount;
  return { countedCount, remainingCount, expectedCount, fraction };
}

export function getFinishedProgress(count: CountSummary): CountProgress {
  return createProgress(count.scanCounts.counted, count.notCountedCount);
}

export function formatProgress(progress: CountProgress, { formatCount }: Formatter): string {
  return t('counts.progress', {
    counted: formatCount(progress.countedCount),
    expected: formatCount(progress.expectedCount),
  });
}

export function getSectionSize(count: CountSummary, section: ReportSection): number {
  return section === 'not_counted' ? count.notCountedCount : count.scanCounts[section];
}
