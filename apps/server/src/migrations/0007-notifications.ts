export const notificationsSql = `
  create table notification (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references "user" on delete cascade,
    "storeId" uuid not null references store on delete cascade,
    "storeVersion" bigint not null,
    "actorId" uuid not null,
    event jsonb not null,
    kind text not null generated always as (event ->> 'type') stored,
    "groupKey" text,
    "eventCount" integer not null default 1,
    "isRead" boolean not null default false,
    "createdAt" timestamptz not null
  );
  create index on notification ("userId", "createdAt", id);
  create index on notification ("storeId", "storeVersion");
  create unique index on notification ("userId", "groupKey") where "groupKey" is not null;

  create table "pushToken" (
    token text primary key,
    "sessionId" uuid not null unique references session on delete cascade,
    "userId" uuid not null references "user" on delete cascade,
    platform text not null check (platform in ('ios', 'android')),
    language text not null check (language in ('tr', 'en'))
  );
  create index on "pushToken" ("userId");
`;
