import type { ReactNode } from 'react';
import type { ValueBinding } from '../../forms';

export function SmsToggle(
  _props: ValueBinding<boolean> & { customerId: string | null },
): ReactNode {
  return null;
}
