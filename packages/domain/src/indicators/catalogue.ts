import type { IndicatorDefinition } from './definition';
import { EDUCATION_INDICATORS } from './education';
import { FISCAL_INDICATORS } from './fiscal';

export type IndicatorCode = keyof typeof EDUCATION_INDICATORS | keyof typeof FISCAL_INDICATORS;

export const INDICATORS: Record<IndicatorCode, IndicatorDefinition> = {
  ...EDUCATION_INDICATORS,
  ...FISCAL_INDICATORS,
};

/** In the order they are listed. */
export const INDICATOR_CODES = Object.keys(INDICATORS) as IndicatorCode[];

export const INDICATOR_GROUPS = ['education', 'fiscal'] as const;
export type IndicatorGroup = (typeof INDICATOR_GROUPS)[number];

export const groupOfIndicator = (code: IndicatorCode): IndicatorGroup =>
  code in EDUCATION_INDICATORS ? 'education' : 'fiscal';
