export const smsConfirmationsSql = `
  create table "smsConfirmation" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "purchaseId" uuid not null,
    "customerId" uuid not null,
    identifier text not null,
    phone text,
    status text not null check (status in ('sent', 'verified', 'skipped', 'failed', 'expired')),
    "sendCount" integer not null,
    "attemptCount" integer not null,
    "sentAt" timestamptz,
    "expiresAt" timestamptz,
    "verifiedAt" timestamptz,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    unique ("storeId", "purchaseId", "customerId", identifier),
    foreign key ("storeId", "purchaseId") references "deviceTransaction" ("storeId", id),
    foreign key ("storeId", "customerId") references customer ("storeId", id),
    check ((status = 'verified') = ("verifiedAt" is not null))
  );
  create index on "smsConfirmation" ("storeId", version, id);
  create index on "smsConfirmation" ("storeId", "customerId");

  create table "smsCode" (
    "confirmationId" uuid primary key references "smsConfirmation" on delete cascade,
    "codeHash" text not null
  );

  create table "smsUsage" (
    "ownerId" uuid not null references "user" on delete cascade,
    "businessDate" date not null,
    "sendCount" integer not null,
    primary key ("ownerId", "businessDate")
  );

  create index on customer ("storeId", phone) where phone is not null;
  create index on customer ("storeId", "nationalId") where "nationalId" is not null;
`;
