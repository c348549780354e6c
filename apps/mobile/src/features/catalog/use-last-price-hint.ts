import type { ModelChoice } from './model-field';

export function useLastPriceHint(
  _kind: 'purchase' | 'sale',
  _model: ModelChoice | null,
  _storageGb: number | null,
): string | null {
  return null;
}
