import { type Cents, centsSchema, sumCents } from '@monitor-fiscal/domain';
import {
  FISCAL_CATEGORIES,
  type FiscalCategory,
  fiscalCategorySchema,
} from '@monitor-fiscal/domain/fiscal';
import * as z from 'zod';

const amountsSchema = z.partialRecord(fiscalCategorySchema, centsSchema);
export type Amounts = z.infer<typeof amountsSchema>;

/** A side that the report does not have is null. */
export const sidesSchema = z.object({
  revenue: amountsSchema.nullable(),
  expense: amountsSchema.nullable(),
});
export type Sides = z.infer<typeof sidesSchema>;

export const totalOf = (amounts: Amounts): Cents => sumCents(Object.values(amounts), each => each);

export function addTo(amounts: Amounts, category: FiscalCategory, cents: Cents): Amounts {
  amounts[category] = (amounts[category] ?? 0) + cents;
  return amounts;
}

/** What moved between two year-to-date figures. */
export function movementBetween(before: Amounts, after: Amounts) {
  return FISCAL_CATEGORIES.filter(category => category in before || category in after).map(
    category => ({ category, amount: (after[category] ?? 0) - (before[category] ?? 0) }),
  );
}

interface Line {
  category: FiscalCategory;
  /** How the national classifier's codes start. */
  prefix: string;
  /** The same line in the RREO. */
  account: string;
}

const lines = (...rows: [string, FiscalCategory, string][]): Line[] =>
  rows.map(([prefix, category, account]) => ({ prefix, category, account }));

const TRANSFERS = 'TransferenciasCorrentes';

/** A longer prefix comes before the line that contains it. */
export const LINES = {
  revenue: lines(
    ['11', 'taxes', 'ReceitaTributaria'],
    ['12', 'contributions', 'ReceitaDeContribuicoes'],
    ['13', 'property_income', 'ReceitaPatrimonial'],
    ['14', 'other_current', 'ReceitaAgropecuaria'],
    ['15', 'other_current', 'ReceitaIndustrial'],
    ['16', 'services', 'ReceitaDeServicos'],
    ['171', 'federal_transfers', `${TRANSFERS}DaUniaoEDeSuasEntidades`],
    ['172', 'state_transfers', `${TRANSFERS}DosEstadosEDoDistritoFederalEDeSuasEntidades`],
    ['175', 'fundeb', `${TRANSFERS}DeOutrasInstituicoesPublicas`],
    ['17', 'other_transfers', TRANSFERS],
    ['19', 'other_current', 'OutrasReceitasCorrentes'],
    ['21', 'loans', 'ReceitasDeOperacoesDeCredito'],
    ['22', 'asset_sales', 'AlienacaoDeBens'],
    ['23', 'other_capital', 'AmortizacoesDeEmprestimos'],
    ['24', 'capital_transfers', 'TransferenciasDeCapital'],
    ['29', 'other_capital', 'OutrasReceitasDeCapital'],
    ['', 'unclassified', 'ReceitasExcetoIntraOrcamentarias'],
  ),
  expense: lines(
    ['31', 'personnel', 'PessoalEEncargosSociais'],
    ['32', 'debt_interest', 'JurosEEncargosDaDivida'],
    ['33', 'running_costs', 'OutrasDespesasCorrentes'],
    ['44', 'investments', 'Investimentos'],
    ['45', 'financial_investments', 'InversoesFinanceiras'],
    ['46', 'debt_repayment', 'AmortizacaoDaDivida'],
    ['', 'unclassified', 'DespesasExcetoIntraOrcamentarias'],
  ),
};

export const categoryOf = (within: Line[], code: string): FiscalCategory =>
  within.find(line => code.startsWith(line.prefix))?.category ?? 'unclassified';
