import type { Cents, Day } from '../core';

/** Null always means that the source does not say. */
export interface ProgramInstalment {
  /** The FNS action id (`62079`), or a prefixed one (`fnde:pnae`, `fundeb:vaat`). */
  programId: string;
  /** The official name. It can change over the years, and two ids can share one. */
  program: string;
  /** As the source writes it: `10/12 em 2025`, `NOV de 2024`, `008`. */
  instalment: string | null;
  /** The year the instalment belongs to, which may be before the year it was paid. */
  instalmentYear: number | null;
  /** Null for a one-off. A service month counts as its number. */
  instalmentNumber: number | null;
  /** The 12 of `10/12`. */
  instalmentCount: number | null;
}

/** One payment, as a source reports it. */
export interface TransferRecord extends ProgramInstalment {
  id: string;
  sourceId: 'fns' | 'fnde' | 'fundeb';
  fund: 'health' | 'education';
  /**
   * Only `federal` counts. `school` and `shared_tax` are shown apart. `other` went to a state
   * body, a charity or a firm, and is kept only so that staff can correct its payee's class.
   */
  scope: 'federal' | 'school' | 'shared_tax' | 'other';
  /** The day the order was issued. For Fundeb, the end of its period, and no payment day. */
  date: Day;
  /** Net, and negative for a reversal. */
  amountCents: Cents;
  grossCents: Cents | null;
  discountCents: Cents | null;
  sourceRef: string;
  subProgram: string | null;
  blockId: number | null;
  blockName: string | null;
  groupId: number | null;
  groupName: string | null;
  /** `2025OB000434` */
  bankOrder: string | null;
  /** `434` */
  bankOrderNumber: number | null;
  payeeCnpj: string | null;
  payeeName: string | null;
  bank: string | null;
  branch: string | null;
  account: string | null;
  /** Without leading zeros. */
  ordinance: string | null;
  /** `25000.004349/2025-16` */
  caseNumber: string | null;
  proposalNumber: string | null;
  /** Fundeb's ten-day period of the month, 1 to 3. */
  period: number | null;
  /** The origins that a Fundeb row adds up, such as ICMS and FPM. */
  parts: { label: string; cents: Cents }[] | null;
  adjustment: boolean;
  /** Its period is still being filled in, so a change of amount is no correction. */
  provisional: boolean;
  withdrawn: boolean;
}

/** Health money kept back whole at the source. It has no order, and so no date. */
export interface WithheldRecord extends ProgramInstalment {
  id: string;
  amountCents: Cents;
}
