export const documentsSql = `
  create table document (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    type text not null check (type in ('photo', 'id', 'invoice', 'warranty', 'other')),
    "mimeType" text not null check ("mimeType" in ('image/jpeg', 'application/pdf')),
    "fileName" text,
    "deviceId" uuid,
    "customerId" uuid,
    "transactionId" uuid,
    "requiredPermission" text not null
      check ("requiredPermission" in ('member', 'viewFinance', 'viewIdDocuments')),
    "publicPurchaseId" uuid,
    "uploadedAt" timestamptz,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "deletedAt" timestamptz,
    foreign key ("storeId", "deviceId") references device ("storeId", id),
    foreign key ("storeId", "customerId") references customer ("storeId", id),
    foreign key ("storeId", "transactionId") references "deviceTransaction" ("storeId", id),
    foreign key ("storeId", "publicPurchaseId") references "deviceTransaction" ("storeId", id),
    check ("deviceId" is not null or "customerId" is not null),
    check ("publicPurchaseId" is null or (type = 'photo' and "mimeType" = 'image/jpeg'))
  );
  create index on document ("storeId", version, id);
  create index on document ("storeId", "createdAt", id) where "deletedAt" is null;
  create index on document ("storeId", type, "createdAt", id) where "deletedAt" is null;
  create index on document ("deviceId") where "deviceId" is not null;
  create index on document ("customerId") where "customerId" is not null;
  create index on document ("transactionId") where "transactionId" is not null;
  create index on document ("publicPurchaseId") where "publicPurchaseId" is not null;

  -- Shared mutations cannot reach the job queue, and deleting a store removes its rows by cascade.
  -- A trigger covers both. The job is in documents/jobs.ts.
  create function "enqueueDocumentFileDeletion"() returns trigger language plpgsql as $$
  begin
    perform graphile_worker.add_job(
      'deleteDocumentFiles', json_build_object('storeId', old."storeId", 'documentId', old.id)
    );
    return null;
  end $$;
  create trigger "afterSoftDelete" after update of "deletedAt" on document
    for each row when (old."deletedAt" is null and new."deletedAt" is not null)
    execute function "enqueueDocumentFileDeletion"();
  create trigger "afterDelete" after delete on document
    for each row when (old."deletedAt" is null)
    execute function "enqueueDocumentFileDeletion"();
`;
