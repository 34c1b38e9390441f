import * as z from 'zod';
import type { Bilingual } from '../core';

/** Revenue by origin and expense by nature: the two breakdowns that every Treasury report has. */
export const FISCAL_CATEGORY_LABELS = {
  taxes: { pt: 'Impostos e taxas', en: 'Taxes and fees' },
  contributions: { pt: 'Contribuições', en: 'Contributions' },
  property_income: { pt: 'Rendimentos e aluguéis', en: 'Interest and rents' },
  services: { pt: 'Serviços prestados', en: 'Services provided' },
  federal_transfers: { pt: 'Transferências da União', en: 'Federal transfers' },
  state_transfers: { pt: 'Transferências do estado', en: 'State transfers' },
  fundeb: { pt: 'Fundeb e outros fundos', en: 'Fundeb and other funds' },
  other_transfers: { pt: 'Outras transferências', en: 'Other transfers' },
  other_current: { pt: 'Outras receitas correntes', en: 'Other current revenue' },
  loans: { pt: 'Empréstimos tomados', en: 'Loans taken' },
  asset_sales: { pt: 'Venda de bens', en: 'Sale of assets' },
  capital_transfers: { pt: 'Transferências para investir', en: 'Transfers for investment' },
  other_capital: { pt: 'Outras receitas de capital', en: 'Other capital revenue' },
  personnel: { pt: 'Pessoal e encargos', en: 'Staff and payroll charges' },
  debt_interest: { pt: 'Juros da dívida', en: 'Interest on debt' },
  running_costs: { pt: 'Custeio dos serviços', en: 'Running costs' },
  investments: { pt: 'Obras e equipamentos', en: 'Works and equipment' },
  financial_investments: { pt: 'Imóveis e participações', en: 'Property and holdings' },
  debt_repayment: { pt: 'Pagamento da dívida', en: 'Debt repayment' },
  unclassified: { pt: 'Sem classificação', en: 'Unclassified' },
} satisfies Record<string, Bilingual>;

export type FiscalCategory = keyof typeof FISCAL_CATEGORY_LABELS;
export const FISCAL_CATEGORIES = Object.keys(FISCAL_CATEGORY_LABELS) as FiscalCategory[];
export const fiscalCategorySchema = z.enum(FISCAL_CATEGORIES);
