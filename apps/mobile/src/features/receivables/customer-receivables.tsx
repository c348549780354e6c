import type { ReactNode } from 'react';

export function CustomerReceivables(_props: { customerId: string }): ReactNode {
  return null;
}
