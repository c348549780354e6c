import type { ReactNode } from 'react';

export function PushHandler(): ReactNode {
  return null;
}
