export interface PrintingServices {}
