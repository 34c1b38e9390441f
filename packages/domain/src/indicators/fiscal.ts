import type { IndicatorDefinition } from './definition';

export const FISCAL_INDICATORS = {
  health_minimum: {
    unit: 'pct',
    label: { pt: 'Impostos aplicados em saúde', en: 'Taxes spent on health' },
    explanation: {
      pt: 'A lei manda aplicar na saúde ao menos 15% da receita de impostos do ano.',
      en: "The law requires at least 15% of the year's tax revenue to go to health.",
    },
    limitIn: () => ({ min: 15 }),
  },
  personnel: {
    unit: 'pct',
    label: { pt: 'Gasto com pessoal', en: 'Spending on staff' },
    explanation: {
      pt: 'A folha do Executivo em 12 meses, diante da receita corrente líquida. O alerta começa em 48,6%, e acima de 51,3% a lei restringe contratações e reajustes.',
      en: "The executive's payroll over 12 months, against net current revenue. The warning starts at 48.6%, and above 51.3% the law restricts hiring and raises.",
    },
    limitIn: () => ({ max: 54, alert: 48.6 }),
    believable: [0, 200],
  },
  net_debt: {
    unit: 'pct',
    label: { pt: 'Dívida líquida', en: 'Net debt' },
    explanation: {
      pt: 'A dívida de longo prazo menos o caixa, diante da receita corrente líquida. Negativa quer dizer mais caixa do que dívida.',
      en: 'Long-term debt less cash, against net current revenue. Negative means more cash than debt.',
    },
    limitIn: () => ({ max: 120, alert: 108 }),
    believable: [-1000, 1000],
  },
  net_current_revenue: {
    unit: 'brl',
    label: { pt: 'Receita corrente líquida em 12 meses', en: 'Net current revenue over 12 months' },
    explanation: {
      pt: 'A receita regular dos últimos 12 meses. É a base dos limites de pessoal e de dívida.',
      en: 'Regular revenue over the last 12 months. The staff and debt limits are measured against it.',
    },
  },
  health_per_resident: {
    unit: 'brl',
    label: { pt: 'Gasto com saúde por habitante', en: 'Health spending per resident' },
    explanation: {
      pt: 'Todo o gasto com saúde desde janeiro, dividido pela população.',
      en: 'All health spending since January, divided by the population.',
    },
  },
  health_staff_share: {
    unit: 'pct',
    label: { pt: 'Peso do pessoal no gasto com saúde', en: "Staff's share of health spending" },
    explanation: {
      pt: 'De todo o gasto com saúde, a parte que paga pessoal.',
      en: 'Of all health spending, the part that pays staff.',
    },
  },
  health_transfers_share: {
    unit: 'pct',
    label: { pt: 'Saúde coberta por repasses do SUS', en: 'Health covered by SUS transfers' },
    explanation: {
      pt: 'Os repasses do SUS recebidos, diante de todo o gasto do município com saúde.',
      en: "The public health system's transfers, against all the town's health spending.",
    },
    believable: [0, 1000],
  },
} satisfies Record<string, IndicatorDefinition>;
