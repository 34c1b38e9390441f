export type FiscalTables = object;
