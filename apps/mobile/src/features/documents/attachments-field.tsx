import type { ReactNode } from 'react';
import type { ValueBinding } from '../../forms';
import type { Attachment } from './attachments';

export function AttachmentsField(_props: ValueBinding<Attachment[]>): ReactNode {
  return null;
}
