export const accountsSql = `
  create table "user" (
    id uuid primary key default gen_random_uuid(),
    "authId" uuid not null unique default gen_random_uuid(),
    email text not null unique check (email = lower(email)),
    name text not null,
    language text not null check (language in ('tr', 'en')),
    "themePreference" text not null default 'system'
      check ("themePreference" in ('system', 'light', 'dark')),
    version bigint not null default 1,
    "createdAt" timestamptz not null
  );

  create table "signInCode" (
    email text primary key,
    "codeHash" text not null,
    "attemptCount" integer not null,
    "sendCount" integer not null,
    "sentAt" timestamptz not null,
    "expiresAt" timestamptz not null
  );

  create table "signInCounter" (
    key text primary key,
    "useCount" integer not null,
    "expiresAt" timestamptz not null
  );

  create table session (
    id uuid primary key default gen_random_uuid(),
    "tokenHash" text not null unique,
    "authId" uuid not null references "user" ("authId"),
    "createdAt" timestamptz not null,
    "expiresAt" timestamptz not null
  );
  create index on session ("authId");

  create table store (
    id uuid primary key,
    "ownerId" uuid not null references "user",
    name text not null,
    phone text not null,
    city text not null,
    "taxNumber" text,
    version bigint not null default 0,
    epoch uuid not null default gen_random_uuid(),
    "createdAt" timestamptz not null
  );

  create table membership (
    id uuid primary key default gen_random_uuid(),
    "storeId" uuid not null references store on delete cascade,
    "userId" uuid references "user",
    "inviteEmail" text not null check ("inviteEmail" = lower("inviteEmail")),
    role text not null check (role in ('owner', 'staff')),
    permissions text[] not null check (permissions <@ array[
      'viewFinance', 'editPrices', 'deleteRecords', 'manageCounts', 'viewIdDocuments'
    ]),
    status text not null check (status in ('invited', 'active', 'removed')),
    "invitedBy" uuid references "user",
    "invitedAt" timestamptz,
    "createdAt" timestamptz not null,
    unique ("userId", "storeId"),
    unique ("storeId", "inviteEmail"),
    check (status <> 'active' or "userId" is not null),
    check (status <> 'invited' or ("invitedBy" is not null and "invitedAt" is not null))
  );
  create index on membership ("inviteEmail");

  create table "invitationMail" (
    id uuid primary key default gen_random_uuid(),
    "senderId" uuid not null references "user",
    recipient text not null,
    "sentAt" timestamptz not null
  );

  create table "memberProfile" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "userId" uuid not null references "user",
    name text not null,
    unique ("storeId", "userId")
  );
  create index on "memberProfile" ("storeId", version, id);
`;
