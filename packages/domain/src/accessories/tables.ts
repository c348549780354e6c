export interface AccessoryTables {}
