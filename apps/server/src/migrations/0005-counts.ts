export const countsSql = `
  create table "stockCount" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    status text not null check (status in ('open', 'paused', 'finished', 'cancelled')),
    "notCountedCount" integer not null check ("notCountedCount" >= 0),
    "notCountedValueKurus" bigint not null check ("notCountedValueKurus" >= 0),
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "finishedAt" timestamptz,
    unique ("storeId", id),
    check ((status = 'finished') = ("finishedAt" is not null))
  );
  create index on "stockCount" ("storeId", version, id);
  create index on "stockCount" ("storeId", status, "createdAt", id);
  create unique index on "stockCount" ("storeId") where status in ('open', 'paused');

  create table "countScan" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "countId" uuid not null,
    code text not null,
    "matchKey" text not null,
    result text not null check (result in ('counted', 'duplicate', 'sold_found', 'unknown')),
    "deviceId" uuid,
    "listPriceKurus" price,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "deletedAt" timestamptz,
    foreign key ("storeId", "countId") references "stockCount" ("storeId", id),
    foreign key ("storeId", "deviceId") references device ("storeId", id),
    check (result = 'duplicate' or (result = 'unknown') = ("deviceId" is null))
  );
  create index on "countScan" ("storeId", version, id);
  create index on "countScan" (result, "countId", "createdAt", id) where "deletedAt" is null;
  create index on "countScan" ("deviceId", "countId") where "deviceId" is not null;
  create unique index on "countScan" ("matchKey", "countId")
    where "deletedAt" is null and result <> 'duplicate';
  -- Last, because the planner takes the newest index while the table's statistics show no rows.
  create index on "countScan" ("countId", "matchKey") where "deletedAt" is null;

  create table "countMissingDevice" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "countId" uuid not null,
    "deviceId" uuid not null,
    "listPriceKurus" price,
    "stockedAt" timestamptz not null,
    "deletedAt" timestamptz,
    unique ("deviceId", "countId"),
    foreign key ("storeId", "countId") references "stockCount" ("storeId", id),
    foreign key ("storeId", "deviceId") references device ("storeId", id)
  );
  create index on "countMissingDevice" ("storeId", version, id);
  create index on "countMissingDevice" ("countId", "stockedAt", id) where "deletedAt" is null;

  create view "countTotal" as
    select scan."countId", scan.result, count(*) as "scanCount", count(device.id) as "inStockCount"
    from "countScan" as scan
    left join device
      on device.id = scan."deviceId" and device.status = 'in_stock' and device."deletedAt" is null
    where scan."deletedAt" is null
    group by scan."countId", scan.result;
`;
