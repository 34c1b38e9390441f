import type { Cents, Instant } from '@monitor-fiscal/domain';
import type { PayeeClass, TransferRecord, WithheldRecord } from '@monitor-fiscal/domain/payments';
import type { Json } from './core';

interface ReadFor {
  municipalityId: string;
  /** The year whose reading holds this row. */
  year: number;
}

export interface TransfersTables {
  transfers: Omit<TransferRecord, 'parts'> &
    ReadFor & {
      parts: Json<NonNullable<TransferRecord['parts']>> | null;
      /** When we saw it go. Null too for an order that was already cancelled when first read. */
      withdrawnAt: Instant | null;
      previousAmountCents: Cents | null;
      correctedAt: Instant | null;
      /** The row's official names and numbers, through `foldText`. */
      searchText: string;
    };
  /** Kept by triggers on `transfers`. A day whose transfers all went stays, with a count of 0. */
  transferDays: Pick<TransferRecord, 'fund' | 'scope' | 'date' | 'amountCents'> &
    ReadFor & { transferCount: number };
  withheldAmounts: WithheldRecord & ReadFor;
  fndePayees: {
    municipalityId: string;
    cnpj: string;
    name: string;
    inferredClass: PayeeClass;
    staffClass: PayeeClass | null;
  };
  siafiCodes: { ibgeCode: string; siafiCode: string };
}
