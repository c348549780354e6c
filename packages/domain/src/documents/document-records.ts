import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { CustomerRow } from '../customers/tables';
import type { DeviceRow } from '../devices/tables';
import { selectMemberName } from '../memberships/select-member-name';
import type { MutationContext, QueryContext } from '../operations/context';
import { requireRow, updateRow } from '../operations/rows';
import type { StoreTables } from '../tables';
import type { DocumentRow } from './tables';
import { buildFileAccessCondition, selectVisibleFileName } from './visibility';

export interface StoreDocument extends Omit<
  DocumentRow,
  'publicPurchaseId' | 'createdBy' | 'deletedAt'
> {
  /** Whether the member may open the file. */
  isAccessible: boolean;
  isPublic: boolean;
  deviceModelText: string | null;
  customerName: string | null;
  memberName: string | null;
}

type JoinedTables = Omit<StoreTables, 'device' | 'customer'> & {
  device: Nullable<DeviceRow>;
  customer: Nullable<CustomerRow>;
};

export function selectDocuments(
  context: QueryContext,
): SelectQueryBuilder<JoinedTables, 'document' | 'device' | 'customer', StoreDocument> {
  const isPublic = sql<boolean>`coalesce("document"."publicPurchaseId" = "device"."purchaseId", false)`;
  return context.database
    .selectFrom('document')
    .leftJoin('device', 'device.id', 'document.deviceId')
    .leftJoin('customer', 'customer.id', 'document.customerId')
    .select([
      'document.id',
      'document.storeId',
      'document.version',
      'document.type',
      'document.mimeType',
      'document.deviceId',
      'document.customerId',
      'document.transactionId',
      'document.requiredPermission',
      'document.uploadedAt',
      'document.createdAt',
      'device.modelText as deviceModelText',
      'customer.fullName as customerName',
      isPublic.as('isPublic'),
      buildFileAccessCondition(context.membership).as('isAccessible'),
      selectVisibleFileName(context.membership).as('fileName'),
      selectMemberName(context, 'document.createdBy').as('memberName'),
    ])
    .where('document.storeId', '=', context.storeId)
    .where('document.deletedAt', 'is', null);
}

export async function getDocumentOrThrow(
  context: QueryContext,
  documentId: string,
): Promise<StoreDocument> {
  const document = await selectDocuments(context)
    .where('document.id', '=', documentId)
    .executeTakeFirst();
  return requireRow(document, `documentId=${documentId}`);
}

/** On the server, a trigger then queues the removal of the document's files. */
export function markDocumentDeleted(context: MutationContext, documentId: string): Promise<void> {
  return updateRow(context, 'document', documentId, {
    deletedAt: context.occurredAt,
    fileName: null,
  });
}
