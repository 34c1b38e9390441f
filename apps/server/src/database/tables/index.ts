import type { AccountsTables } from './accounts';
import type { CoreTables } from './core';
import type { FiscalTables } from './fiscal';
import type { ProjectsTables } from './projects';
import type { TrackingTables } from './tracking';
import type { TransfersTables } from './transfers';

/** Names are camelCase here and snake_case in SQL. */
export type Tables = CoreTables &
  AccountsTables &
  TransfersTables &
  FiscalTables &
  ProjectsTables &
  TrackingTables;
