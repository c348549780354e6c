// Triggers maintain these tables. A source row is hard-deleted only with its store, and the store
// lock serializes the writers of a store's totals.
export const derivedTablesSql = `
  create view "deviceTotal" as
    select "storeId", status, 1 as "deviceCount" from device where "deletedAt" is null;

  create table "deviceModel" (
    "storeId" uuid not null references store on delete cascade,
    "searchText" text not null,
    primary key ("storeId", "searchText")
  );
  insert into "deviceModel" select distinct "storeId", "searchText" from device;

  create function "addDeviceModel"() returns trigger language plpgsql as $$
  begin
    insert into "deviceModel" values (new."storeId", new."searchText") on conflict do nothing;
    return null;
  end $$;

  create trigger "addDeviceModel" after insert or update of "searchText" on device
    for each row execute function "addDeviceModel"();

  create table "tradeTotal" (
    "storeId" uuid not null references store on delete cascade,
    "businessDate" date not null,
    kind text not null,
    "transactionCount" integer not null,
    "priceKurus" bigint not null,
    primary key ("storeId", "businessDate", kind)
  );
  insert into "tradeTotal"
    select "storeId", "businessDate", kind, count(*), sum("priceKurus") from "deviceTransaction"
    where kind in ('purchase', 'sale', 'return') and "deletedAt" is null
    group by "storeId", "businessDate", kind;

  create procedure "addToTradeTotal"(trade "deviceTransaction", sign integer) language plpgsql as $$
  begin
    if trade.kind in ('purchase', 'sale', 'return') and trade."deletedAt" is null then
      insert into "tradeTotal" as total
      values (trade."storeId", trade."businessDate", trade.kind, sign, sign * trade."priceKurus")
      on conflict ("storeId", "businessDate", kind) do update set
        "transactionCount" = total."transactionCount" + excluded."transactionCount",
        "priceKurus" = total."priceKurus" + excluded."priceKurus";
    end if;
  end $$;

  create function "updateTradeTotal"() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' then
      call "addToTradeTotal"(old, -1);
    end if;
    call "addToTradeTotal"(new, 1);
    return null;
  end $$;

  create trigger "updateTradeTotal" after insert or update on "deviceTransaction"
    for each row execute function "updateTradeTotal"();

  create table "cashTotal" (
    "storeId" uuid not null references store on delete cascade,
    "businessDate" date not null,
    direction text not null,
    "paymentMethod" text not null,
    "amountKurus" bigint not null,
    primary key ("storeId", "businessDate", direction, "paymentMethod")
  );
  insert into "cashTotal"
    select "storeId", "businessDate", direction, "paymentMethod", sum("amountKurus")
    from "cashMovement" where "reversedAt" is null
    group by "storeId", "businessDate", direction, "paymentMethod";

  create procedure "addToCashTotal"(movement "cashMovement", sign integer) language plpgsql as $$
  begin
    if movement."reversedAt" is null then
      insert into "cashTotal" as total
      values (
        movement."storeId", movement."businessDate", movement.direction, movement."paymentMethod",
        sign * movement."amountKurus"
      )
      on conflict ("storeId", "businessDate", direction, "paymentMethod") do update set
        "amountKurus" = total."amountKurus" + excluded."amountKurus";
    end if;
  end $$;

  create function "updateCashTotal"() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' then
      call "addToCashTotal"(old, -1);
    end if;
    call "addToCashTotal"(new, 1);
    return null;
  end $$;

  create trigger "updateCashTotal" after insert or update on "cashMovement"
    for each row execute function "updateCashTotal"();
`;
