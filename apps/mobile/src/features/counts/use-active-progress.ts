import type { CountSummary } from '@phone-shop/domain';
import { useLocalQuery } from '../../data';
import { createProgress, type CountProgress } from './count-progress';

/** The stock size is a separate query, so that a scan never recounts the devices. */
export function useActiveProgress(count: CountSummary): CountProgress | null {
  const stock = useLocalQuery('devices.count', {}).data;
  if (!stock) {
    return null;
  }
  const remainingCount = Math.max(0, stock.inStockCount - count.countedInStockCount);
  return createProgress(count.scanCounts.counted, remainingCount);
}
