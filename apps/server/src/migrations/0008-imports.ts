// The JSON columns are `text` because `jsonb` rejects the NUL character, which a file can contain.
export const importsSql = `
  create table "importUpload" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    "sheetsJson" text not null,
    "createdBy" uuid not null,
    "expiresAt" timestamptz not null
  );

  create table "importBatch" (
    "uploadId" uuid not null references "importUpload" on delete cascade,
    "sheetIndex" integer not null,
    "batchIndex" integer not null,
    "rowsJson" text not null,
    "commitId" uuid,
    "addedCount" integer not null,
    primary key ("uploadId", "sheetIndex", "batchIndex")
  );
`;
