/** Folds letter case. A Turkish keyboard types İ and ı where an address has I or i. */
export function normalizeEmail(text: string): string {
  return text.trim().replace(/[İı]/g, 'i').toLowerCase();
}
