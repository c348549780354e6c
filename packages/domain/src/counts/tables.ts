export interface CountTables {}
