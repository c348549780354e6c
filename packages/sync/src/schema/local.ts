export const localSchemaSql = `
  create table outbox (
    sequenceNumber integer primary key autoincrement, id text unique, storeId text, name text,
    inputJson text, occurredAt text, status text, errorCode text, failureCount integer,
    settledAt text
  );
  create index outbox_status on outbox (status, storeId, sequenceNumber);

  create table storeState (
    storeId text primary key, storeEpoch text, cursorJson text, membershipJson text
  );

  create table stagedRows (
    sequenceNumber integer primary key, storeId text, tableName text, columnsJson text,
    rowsJson text
  );

  create table cacheEntry (key text primary key, valueJson text);
`;
