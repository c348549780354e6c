export interface SmsConfirmationTables {}
