export interface SmsServerTables {}
