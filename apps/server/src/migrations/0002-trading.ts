// Each foreign key between store rows includes "storeId", so no row can refer to another store.
// The index for that key is created last: until a table is analyzed, the planner takes the newest
// index that starts with "storeId", and any other would make each check scan the whole store.
export const tradingSql = `
  -- PostgreSQL parses a table's checks again for each statement, but caches those of a domain.
  create domain price as bigint check (value between 1 and 1000000000);
  create domain "paymentMethod" as text check (value in ('cash', 'card', 'transfer'));
  create domain imei as text check (value ~ '^[0-9]{15}$');
  create domain "serialNumber" as text check (value ~ '^[A-Z0-9]{4,30}$');
  create domain "deviceType" as text check (value in ('phone', 'tablet', 'smart'));
  create domain "deviceCondition" as text check (value in ('new', 'used', 'refurbished'));
  create domain "deviceStatus" as text
    check (value in ('in_stock', 'sold', 'transferred', 'written_off'));
  create domain "registryStatus" as text check (value in (
    'registered', 'unregistered', 'refurbished', 'cloned', 'blocked', 'unknown', 'unchecked'
  ));
  create domain "transactionKind" as text check (value in (
    'purchase', 'opening_stock', 'transfer_in', 'sale', 'return', 'transfer_out', 'write_off'
  ));
  create domain "cashCategory" as text check (value in (
    'device_purchase', 'device_sale', 'accessory_purchase', 'accessory_sale',
    'receivable_payment', 'other_income', 'expense', 'repair', 'refund'
  ));

  create table "mutationOutcome" (
    "storeId" uuid not null references store on delete cascade,
    id uuid not null,
    "resultJson" text,
    "errorCode" text,
    primary key ("storeId", id),
    check (("resultJson" is null) <> ("errorCode" is null))
  );

  create table "rejectedMutation" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "operationName" text not null,
    "inputJson" text not null,
    "errorCode" text not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "authorDismissedAt" timestamptz,
    "ownerDismissedAt" timestamptz
  );
  create index on "rejectedMutation" ("storeId", version, id);

  create table "auditEntry" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    action text not null check (action in ('updated', 'deleted')),
    "recordType" text not null,
    "recordId" uuid not null,
    "recordName" text not null,
    "deviceId" uuid,
    "changesJson" text not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null
  );
  create index on "auditEntry" ("storeId", version, id);
  create index on "auditEntry" ("storeId", "createdAt", id);

  create table alias (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "targetId" uuid not null,
    "labelCode" text
  );
  create index on alias ("storeId", version, id);
  create unique index on alias ("labelCode", "storeId");

  create table customer (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "fullName" text not null check ("fullName" <> ''),
    phone text,
    "nationalId" text,
    "maskedNationalId" text,
    note text,
    "searchText" text not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "deletedAt" timestamptz
  );
  create index on customer ("storeId", version, id);
  create index on customer ("storeId", "createdAt", id) where "deletedAt" is null;
  create unique index on customer ("storeId", id);

  create table device (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    imei imei,
    imei2 imei check (imei2 <> imei),
    serial "serialNumber",
    "labelCode" text not null check (length("labelCode") = 10),
    "catalogModelId" text,
    type "deviceType" not null,
    brand text,
    "modelText" text not null check ("modelText" <> ''),
    colour text,
    "storageGb" integer check ("storageGb" > 0),
    condition "deviceCondition" not null,
    "batteryHealthPercent" integer check ("batteryHealthPercent" between 1 and 100),
    "replacedParts" text,
    "warrantyEnd" date,
    "listPriceKurus" price,
    "isPublic" boolean not null,
    "registryStatus" "registryStatus" not null,
    "registryModelText" text,
    "registryCheckedAt" timestamptz,
    status "deviceStatus" not null,
    "statusChangedAt" timestamptz not null,
    "purchaseId" uuid not null,
    "saleId" uuid,
    "stockedAt" timestamptz not null,
    "searchText" text not null,
    "identifierText" text not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "deletedAt" timestamptz,
    check (imei is not null or serial is not null),
    check ((status = 'sold') = ("saleId" is not null))
  );
  create index on device ("storeId", version, id);
  create unique index on device ("storeId", imei) where "deletedAt" is null and imei is not null;
  create unique index on device ("storeId", imei2) where "deletedAt" is null and imei2 is not null;
  create unique index on device ("storeId", serial)
    where "deletedAt" is null and serial is not null;
  -- A transferred device shares its label with its record in the destination store.
  create unique index on device ("labelCode") where "deletedAt" is null and status <> 'transferred';
  create unique index on device ("storeId", "labelCode") where "deletedAt" is null;
  -- A search scans these three without reading the table.
  create index on device ("storeId", "searchText", "statusChangedAt")
    include (id, "storageGb", status, "identifierText") where "deletedAt" is null;
  create index on device ("storeId", "statusChangedAt", id)
    include ("storageGb", "searchText", "identifierText") where "deletedAt" is null;
  create index on device ("storeId", status, "statusChangedAt", id)
    include ("storageGb", "searchText", "identifierText") where "deletedAt" is null;
  create unique index on device ("storeId", id);

  create table "deviceTransaction" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "deviceId" uuid not null,
    "sequenceNumber" integer not null,
    kind "transactionKind" not null,
    "priceKurus" price,
    "priceEnteredBy" uuid not null,
    "paymentMethod" "paymentMethod",
    "customerId" uuid,
    "purchaseId" uuid,
    "saleId" uuid,
    "relatedStoreId" uuid,
    "relatedDeviceId" uuid,
    "writeOffReason" text check ("writeOffReason" in ('lost', 'stolen', 'scrapped')),
    note text,
    "businessDate" date not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "deletedAt" timestamptz,
    unique ("deviceId", "sequenceNumber"),
    foreign key ("storeId", "deviceId") references device ("storeId", id),
    foreign key ("storeId", "customerId") references customer ("storeId", id),
    check (kind not in ('purchase', 'sale', 'return') or "priceKurus" is not null),
    check ((kind in ('purchase', 'opening_stock', 'transfer_in')) = ("purchaseId" is null))
  );
  create index on "deviceTransaction" ("storeId", version, id);
  create unique index on "deviceTransaction" ("saleId", kind)
    where "saleId" is not null and "deletedAt" is null;
  create index on "deviceTransaction" ("customerId", "createdAt", id)
    where "customerId" is not null;
  create index on "deviceTransaction" ("storeId", kind, "businessDate") where "deletedAt" is null;
  create unique index on "deviceTransaction" ("storeId", id);

  alter table "deviceTransaction"
    add foreign key ("storeId", "purchaseId") references "deviceTransaction" ("storeId", id),
    add foreign key ("storeId", "saleId") references "deviceTransaction" ("storeId", id);
  alter table device
    add foreign key ("storeId", "purchaseId") references "deviceTransaction" ("storeId", id)
      deferrable initially deferred,
    add foreign key ("storeId", "saleId") references "deviceTransaction" ("storeId", id);

  create table receivable (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "saleId" uuid not null unique,
    "deviceId" uuid not null,
    "customerId" uuid not null,
    "amountKurus" bigint not null,
    "collectedKurus" bigint not null check ("collectedKurus" >= 0),
    "openKurus" bigint not null check ("openKurus" >= 0),
    "dueDate" date,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    foreign key ("storeId", "saleId") references "deviceTransaction" ("storeId", id),
    foreign key ("storeId", "deviceId") references device ("storeId", id),
    foreign key ("storeId", "customerId") references customer ("storeId", id),
    check ("collectedKurus" + "openKurus" <= "amountKurus")
  );
  create index on receivable ("storeId", version, id);
  create index on receivable ("storeId", "customerId") where "openKurus" > 0;

  create table "cashMovement" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    direction text not null check (direction in ('in', 'out')),
    category "cashCategory" not null,
    "amountKurus" bigint not null check ("amountKurus" > 0),
    "paymentMethod" "paymentMethod" not null,
    "sourceId" uuid,
    "deviceId" uuid,
    "accessoryId" uuid,
    "saleId" uuid,
    "purchaseId" uuid,
    note text,
    "businessDate" date not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "reversedAt" timestamptz,
    foreign key ("storeId", "deviceId") references device ("storeId", id),
    foreign key ("storeId", "saleId") references "deviceTransaction" ("storeId", id),
    foreign key ("storeId", "purchaseId") references "deviceTransaction" ("storeId", id)
  );
  create index on "cashMovement" ("storeId", version, id);
  create index on "cashMovement" ("sourceId") where "sourceId" is not null;
  create index on "cashMovement" ("deviceId") where "deviceId" is not null;
  create index on "cashMovement" ("storeId", "createdAt", id);
  create index on "cashMovement" ("storeId", "businessDate") where "reversedAt" is null;
`;
