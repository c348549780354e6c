import type { ReactNode } from 'react';
import type { DocumentOwner } from './attachments';

export function DocumentsSection(_props: DocumentOwner): ReactNode {
  return null;
}
