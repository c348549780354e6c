export const accessoriesSql = `
  create table accessory (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    name text not null check (name <> ''),
    sku text check (sku <> ''),
    quantity integer not null,
    "lowStockThreshold" integer not null check ("lowStockThreshold" >= 0),
    "salePriceKurus" price,
    "costPriceKurus" price,
    "costEnteredBy" uuid,
    "costSourceId" uuid,
    "searchText" text not null,
    "lastActivityAt" timestamptz not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "deletedAt" timestamptz,
    check (("costPriceKurus" is null) = ("costEnteredBy" is null))
  );
  create index on accessory ("storeId", version, id);
  create unique index on accessory ("storeId", sku) where "deletedAt" is null and sku is not null;
  create index on accessory ("storeId", "lastActivityAt", id) where "deletedAt" is null;
  create unique index on accessory ("storeId", id);

  create table "accessoryMovement" (
    id uuid primary key,
    "storeId" uuid not null references store on delete cascade,
    version bigint not null,
    "accessoryId" uuid not null,
    kind text not null check (kind in ('opening_stock', 'in', 'sale', 'gift', 'correction')),
    "quantityDelta" integer not null check ("quantityDelta" <> 0),
    "unitPriceKurus" price,
    "priceEnteredBy" uuid,
    "unitCostKurus" price,
    "costSourceId" uuid,
    "paymentMethod" "paymentMethod",
    "saleId" uuid,
    note text,
    "businessDate" date not null,
    "createdBy" uuid not null,
    "createdAt" timestamptz not null,
    "deletedAt" timestamptz,
    foreign key ("storeId", "accessoryId") references accessory ("storeId", id),
    foreign key ("storeId", "saleId") references "deviceTransaction" ("storeId", id),
    check (kind = 'correction' or (kind in ('sale', 'gift')) = ("quantityDelta" < 0)),
    check (kind = 'opening_stock' or (kind in ('in', 'sale')) = ("unitPriceKurus" is not null)),
    check (kind <> 'correction' or note is not null),
    check (kind in ('sale', 'gift') or ("saleId" is null and "unitCostKurus" is null)),
    check (("unitPriceKurus" is null) = ("priceEnteredBy" is null))
  );
  create index on "accessoryMovement" ("storeId", version, id);
  create index on "accessoryMovement" ("storeId", "accessoryId", "createdAt", id);
  create index on "accessoryMovement" ("storeId", "saleId") where "saleId" is not null;
  create index on "accessoryMovement" ("storeId", kind, "businessDate") where "deletedAt" is null;

  alter table "cashMovement"
    add foreign key ("storeId", "accessoryId") references accessory ("storeId", id);
  create index on "cashMovement" ("accessoryId") where "accessoryId" is not null;
`;
