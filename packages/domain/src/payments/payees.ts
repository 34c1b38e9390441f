import { foldText } from '../core';
import type { TransferRecord } from './records';

export const PAYEE_CLASSES = ['municipal', 'school', 'other'] as const;
export type PayeeClass = (typeof PAYEE_CLASSES)[number];

export interface Payee {
  cnpj: string;
  name: string;
}

export const SCOPE_OF_PAYEE_CLASS = {
  municipal: 'federal',
  school: 'school',
  other: 'other',
} as const satisfies Record<PayeeClass, TransferRecord['scope']>;

/** Tried in order on the folded name. */
const NAME_RULES: [RegExp, PayeeClass][] = [
  [/^(pref\.? mun|prefeitura\b|municipio d[aeo]\b)/, 'municipal'],
  [
    /\b(caixa escolar|conselho (escolar|gestor)|pais e mestres|apm|cpm|unidade executora)\b/,
    'school',
  ],
  [/\b(estado|estadual)\b/, 'other'],
  [/^(?=.*\b(secretaria|fundo|departamento)\b).*\b(municipal|mun)\b/, 'municipal'],
];

/** The FNDE lists everyone seated in a town by name alone, so whose money it is must be inferred. */
export function inferPayeeClass(payee: Payee, cityHallCnpj: string): PayeeClass {
  if (payee.cnpj === cityHallCnpj) {
    return 'municipal';
  }
  const name = foldText(payee.name);
  return NAME_RULES.find(([pattern]) => pattern.test(name))?.[1] ?? 'other';
}

/** Reads `22.646.525/0001-31` or `22646525000131`. Newer numbers hold letters too. */
export function parseCnpj(text: string): string | null {
  const bare = text.replace(/[./\s-]/g, '').toUpperCase();
  return /^[0-9A-Z]{12}\d\d$/.test(bare) ? bare : null;
}

/** Someone with no CNPJ, or a sole trader, whose registered name is their own plus a number. */
export const isPrivatePerson = ({ cnpj, name }: Payee): boolean =>
  parseCnpj(cnpj) === null || /\d{3}\.?\d{3}\.?\d{3}-?\d\d|^\d\d\.?\d{3}\.?\d{3} /.test(name);
