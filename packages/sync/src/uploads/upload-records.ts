import type { DocumentKey } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { ReplicaDatabase } from '../replica/tables';

interface UploadRecord extends DocumentKey {
  action: 'send' | 'wait' | 'discard';
}

export async function insertUpload(
  database: ReplicaDatabase,
  { storeId, documentId }: DocumentKey,
): Promise<void> {
  await sql`insert into upload (documentId, storeId) values (${documentId}, ${storeId})`.execute(
    database,
  );
}

export async function deleteUpload(database: ReplicaDatabase, documentId: string): Promise<void> {
  await sql`delete from upload where documentId = ${documentId}`.execute(database);
}

const isStoreLoaded = sql`exists (
  select 1 from storeState where storeId = upload.storeId and membershipJson is not null
)`;

// While the mutation is in the outbox or under "Needs attention", it can still create the document.
const hasUnresolvedAttachMutation = sql`upload.documentId in (
  select inputJson ->> 'documentId' from outbox
  where status in ('queued', 'failed', 'acknowledged') and name = 'documents.attach'
  union all
  select inputJson ->> 'documentId' from rejectedMutation
  where operationName = 'documents.attach' and authorDismissedAt is null
)`;

/** Returns the uploads, oldest first. One statement decides, so no pull can intervene. */
export async function listUploads(database: ReplicaDatabase): Promise<UploadRecord[]> {
  const { rows } = await sql<UploadRecord>`
    select upload.storeId, upload.documentId, case
      when not ${isStoreLoaded} then 'wait'
      when document.id is null then iif(${hasUnresolvedAttachMutation}, 'wait', 'discard')
      when document.version is null then 'wait'
      when document.uploadedAt is null and document.deletedAt is null then 'send'
      else 'discard'
    end as action
    from upload left join document on document.id = upload.documentId
    order by upload.sequenceNumber
  `.execute(database);
  return rows;
}
