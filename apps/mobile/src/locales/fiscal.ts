import { defineWording } from './wording';

export const fiscal = defineWording({
  pt: {
    title: 'Receitas e despesas',
    previousYear: 'Ano anterior',
    nextYear: 'Próximo ano',
    empty: 'Ainda não há dados fiscais publicados para este ano.',
    emptyWhy: 'As contas de cada mês saem cerca de 30 dias depois. Veja o ano anterior.',
    emptyWhyPast: 'O Tesouro Nacional não tem as contas do município para este ano.',
    notRead: 'Ainda não consultamos este ano.',
    notReadWhy: 'Estamos buscando as contas no Tesouro Nacional. Volte mais tarde.',
    result: 'Resultado',
    revenue: 'Receitas',
    expense: 'Despesas',
    resultOf: 'receitas menos despesas de {{year}}, até {{month}}',
    noResult: 'Nenhum mês tem receitas e despesas publicadas.',
    byMonth: 'Mês a mês',
    byBimester: 'Bimestre a bimestre',
    bimester: '{{first}} e {{last}}',
    bimestersOnly: 'Faltam contas mensais deste ano, por isso mostramos os bimestres.',
    table: { revenue: 'De onde veio', expense: 'Para onde foi' },
    share: { revenue: '{{share}} das receitas', expense: '{{share}} das despesas' },
    total: 'Total',
    remark: 'Confira com a contabilidade',
    mismatch: {
      revenue:
        'Até {{month}}, as contas mensais somam {{monthly}} de receitas, e o relatório bimestral, {{report}}. Mostramos as mensais.',
      expense:
        'Até {{month}}, as contas mensais somam {{monthly}} de despesas, e o relatório bimestral, {{report}}. Mostramos as mensais.',
    },
    stagesOutOfOrder:
      'Nas contas de {{month}}, os valores empenhados, liquidados e pagos não batem entre si.',
  },
  en: {
    title: 'Revenues & Expenses',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    empty: 'No fiscal data published for this year yet.',
    emptyWhy: "Each month's accounts come out about 30 days later. See the previous year.",
    emptyWhyPast: "The National Treasury does not have the municipality's accounts for this year.",
    notRead: 'We have not read this year yet.',
    notReadWhy: 'We are fetching the accounts from the National Treasury. Come back later.',
    result: 'Result',
    revenue: 'Revenue',
    expense: 'Expense',
    resultOf: 'revenue less expense in {{year}}, through {{month}}',
    noResult: 'No month has both revenue and expense published.',
    byMonth: 'Month by month',
    byBimester: 'Two months at a time',
    bimester: '{{first}} and {{last}}',
    bimestersOnly: "This year's monthly accounts are lacking, so we show two-month periods.",
    table: { revenue: 'Where it came from', expense: 'Where it went' },
    share: { revenue: '{{share}} of revenue', expense: '{{share}} of expense' },
    total: 'Total',
    remark: 'Check with your accountant',
    mismatch: {
      revenue:
        'Through {{month}}, the monthly accounts add up to {{monthly}} of revenue, and the bimonthly report to {{report}}. We show the monthly ones.',
      expense:
        'Through {{month}}, the monthly accounts add up to {{monthly}} of expense, and the bimonthly report to {{report}}. We show the monthly ones.',
    },
    stagesOutOfOrder:
      'In the accounts for {{month}}, the committed, liquidated and paid amounts do not agree.',
  },
});
