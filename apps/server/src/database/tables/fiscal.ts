import type { FiscalEntry, FiscalRemark } from '@monitor-fiscal/domain/fiscal';
import type { IndicatorReading } from '@monitor-fiscal/domain/indicators';
import type { Json } from './core';

export interface FiscalTables {
  fiscalEntries: FiscalEntry;
  fiscalRemarks: { municipalityId: string; year: number; remarks: Json<FiscalRemark[]> };
  indicatorReadings: IndicatorReading;
}
