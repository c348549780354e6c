import type { ReactNode } from 'react';

export function SmsStatusRow(_props: { purchaseId: string }): ReactNode {
  return null;
}
