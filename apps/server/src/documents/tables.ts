export interface DocumentServerTables {}
