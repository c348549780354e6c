export interface SmsSender {}
