import { format } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import {
  asProperName,
  type Bilingual,
  type Day,
  dayToLocalDate,
  firstDayOf,
  formatBrazilianDay,
  joined,
  type Language,
  lastDayOf,
  makeMonth,
  type Month,
  monthOf,
  type Municipality,
} from '../core';
import type { Fund, TransferScope } from './filter';
import { parseInstalment } from './instalment';
import type { DayRange } from './periods';
import type { Transfer, FullTransfer, TransferSource } from './schemas';

// The words that the app, the files and the shared texts have in common.

export const FUND_NAMES: Record<Fund, Bilingual> = {
  health: { pt: 'Saúde', en: 'Health' },
  education: { pt: 'Educação', en: 'Education' },
};

export const TRANSFER_SOURCE_NAMES: Record<TransferSource, Bilingual> = {
  fns: { pt: 'Fundo Nacional de Saúde', en: 'National Health Fund' },
  fnde: {
    pt: 'Fundo Nacional de Desenvolvimento da Educação',
    en: 'National Education Development Fund',
  },
  fundeb: { pt: 'Tesouro Nacional (Fundeb)', en: 'National Treasury (Fundeb)' },
};

export const SCOPE_NAMES: Record<TransferScope, Bilingual> = {
  federal: { pt: 'Repasses federais', en: 'Federal transfers' },
  school: { pt: 'Pago direto às escolas', en: 'Paid straight to schools' },
  shared_tax: { pt: 'Fundeb vindo de impostos', en: 'Fundeb from shared taxes' },
};

/** `2022 a 2024 e 2026`, from years in rising order. */
export function yearsText(years: number[], language: Language): string {
  const runs: number[][] = [];
  years.forEach((year, index) =>
    years[index - 1] === year - 1 ? runs[runs.length - 1]?.push(year) : runs.push([year]),
  );
  const to = { pt: 'a', en: 'to' }[language];
  const spans = runs.flatMap(run =>
    run.length > 2 ? `${run[0]} ${to} ${run[run.length - 1]}` : run.map(String),
  );
  return joined(spans, language);
}

const LOCALES = { pt: ptBR, en: enUS };

export const formatMonth = (month: Month, pattern: string, language: Language): string =>
  format(dayToLocalDate(firstDayOf(month)), pattern, { locale: LOCALES[language] });

/** `outubro de 2025` */
const monthAndYear = (month: Month, language: Language): string =>
  formatMonth(month, { pt: "MMMM 'de' yyyy", en: 'MMMM yyyy' }[language], language);

export function rangeText({ from, to }: DayRange, language: Language): string {
  const days = [...new Set([from, to])].map(formatBrazilianDay);
  return days.join({ pt: ' a ', en: ' to ' }[language]);
}

/** A Fundeb row covers ten days and has no payment day: `11 a 20 de outubro de 2025`. */
export function tenDaysText(date: Day, period: number, language: Language): string {
  const month = monthOf(date);
  const first = period * 10 - 9;
  const last = period === 3 ? lastDayOf(month).slice(8) : period * 10;
  return {
    pt: `${first === 1 ? '1º' : first} a ${last} de ${monthAndYear(month, 'pt')}`,
    en: `${first} to ${last} ${monthAndYear(month, 'en')}`,
  }[language];
}

export const whenText = (
  { date, period }: Pick<Transfer, 'date' | 'period'>,
  language: Language,
) => (period ? tenDaysText(date, period, language) : formatBrazilianDay(date));

/** `NOV de 2024` is a month of service, where `11/12 em 2024` is an instalment. */
export const namesAMonth = (instalment: string): boolean => /^[A-Z]{3} de /.test(instalment);

/** `Parcela 10 de 12 (2025)`, since the source's `10/12` reads as a day in December. */
export function instalmentText(instalment: string, language: Language): string {
  const { instalmentYear: year, instalmentNumber: number } = parseInstalment(instalment);
  if (year && number && namesAMonth(instalment)) {
    const month = monthAndYear(makeMonth(year, number), language);
    return { pt: `Referente a ${month}`, en: `For ${month}` }[language];
  }
  const tidy = instalment
    .toLowerCase()
    .replace(/\b0+(?=\d)/g, '')
    .replace(/^(\d+)\/(?=\d{1,3} )/, { pt: '$1 de ', en: '$1 of ' }[language])
    .replace(/ (?:em|de) (\d{4})$/, ' ($1)');
  const single = tidy.startsWith('única');
  return {
    pt: `Parcela ${tidy}`,
    en: single ? tidy.replace('única', 'Single instalment') : `Instalment ${tidy}`,
  }[language];
}

const SCHOOL_STAGE =
  /creche|pré-escola|educação infantil|ensino (fundamental|médio)|\bEJA\b|\bAEE\b|indígena|quilombola/i;

/** School meals and transport pay one order per stage, which the rest of the line only repeats. */
export const schoolStageIn = (subProgram: string | null): string | null =>
  SCHOOL_STAGE.exec(subProgram ?? '')?.[0]
    .replace(/^EJA$/i, 'Jovens e adultos')
    .replace(/^AEE$/i, 'Educação especial') ?? null;

export function accountText(
  { bank, branch, account }: Pick<FullTransfer, 'bank' | 'branch' | 'account'>,
  language: Language,
): string | null {
  const words = { pt: ['agência', 'conta'], en: ['branch', 'account'] }[language];
  const parts = [
    bank && asProperName(bank),
    branch && `${words[0]} ${branch}`,
    account && `${words[1]} ${account}`,
  ];
  return parts.filter(Boolean).join(', ') || null;
}

export const formatCnpj = (cnpj: string): string =>
  cnpj.replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');

export function townText({ name, state, fictional }: Municipality, language: Language): string {
  const warning = { pt: ' (município fictício)', en: ' (fictional town)' }[language];
  return `${name}/${state}${fictional ? warning : ''}`;
}
