import type { Bilingual } from '../core';

export interface LegalLimit {
  min?: number;
  max?: number;
  /** From here up to `max`, the audit courts warn the town. */
  alert?: number;
}

export interface IndicatorDefinition {
  unit: 'pct' | 'brl';
  label: Bilingual;
  explanation: Bilingual;
  limitIn?(year: number): LegalLimit;
  /** Outside this range a percentage is a filing error. Default 0 to 100. */
  believable?: readonly [number, number];
  /** The limit says nothing until the year closes. */
  judgedOnlyWhenClosed?: true;
}
