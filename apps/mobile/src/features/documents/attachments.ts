export interface Attachment {
  id: string;
}

export interface DocumentOwner {
  deviceId?: string;
  customerId?: string | null;
  transactionId?: string;
}

export function useSaveAttachments(): (
  attachments: Attachment[],
  owner: DocumentOwner,
) => Promise<void> {
  return () => Promise.resolve();
}
