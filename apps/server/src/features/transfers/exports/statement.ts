import {
  type Day,
  formatBrazilianDay,
  formatBrl,
  formatDecimal,
  formatReais,
  type Municipality,
} from '@monitor-fiscal/domain';
import {
  chartBars,
  gapsSentence,
  instalmentText,
  programName,
  programShares,
  rangeText,
  sourcesOf,
  townText,
  TRANSFER_SOURCE_NAMES,
  type TransferFilter,
  type FullTransfer,
  type TransferScope,
  type TransfersSummary,
  yearEarlier,
} from '@monitor-fiscal/domain/transfers';
import { filterTitle, narrowingText } from './describeFilter';
import { CONTENT_WIDTH, INK, PAGE, Sheet } from './sheet';
import { CHART_HEIGHT, drawChart } from './statementChart';
import { drawTable } from './statementTable';

interface Statement {
  town: Municipality;
  filter: TransferFilter;
  today: Day;
  summary: TransfersSummary;
  transfers: FullTransfer[];
}

/** Past this the rows are left to the spreadsheet. The totals still count all of them. */
const MOST_LISTED = 1000;
const NET_COLUMN = { title: 'Valor líquido (R$)', width: 100, figures: true };

const SCOPE_NOTES: Record<TransferScope, string> = {
  federal:
    'Conta o dinheiro federal pago à prefeitura, às secretarias e aos fundos. Não inclui o que ' +
    'vai direto às escolas, a parte do Fundeb que vem de impostos nem ordens canceladas.',
  school: 'Este dinheiro vai direto às escolas, inclusive estaduais, e não passa pela prefeitura.',
  shared_tax: 'Esta parte do Fundeb vem de impostos de estados e municípios, e não da União.',
};

function drawMasthead(sheet: Sheet, { town, filter, summary }: Statement): void {
  const write = (text: string, y: number, size: number, bold = false) =>
    sheet.line(text, PAGE.margin, y, CONTENT_WIDTH, { size, bold, color: INK.white });
  sheet.pdf.rect(0, 0, PAGE.width, 112).fill(INK.brand);
  write('MONITOR FISCAL  ·  EXTRATO', 30, 8.5, true);
  write(filterTitle(filter), 48, 22, true);
  write(`${townText(town, 'pt')}  ·  ${rangeText(summary, 'pt')}`, 80, 11);
  sheet.y = 134;
}

function drawHeadline(sheet: Sheet, { town, filter, summary }: Statement): void {
  const { totalCents, count, comparison } = summary;
  sheet.paragraph('TOTAL LÍQUIDO DO PERÍODO', { size: 8.5, bold: true, color: INK.muted });
  sheet.paragraph(totalCents === null ? 'Não informado' : formatBrl(totalCents), {
    size: 26,
    bold: true,
    color: (totalCents ?? 0) < 0 ? INK.negative : INK.text,
  });
  sheet.y -= 4;
  const facts =
    totalCents === null ? [] : [`${formatDecimal(count, 0)} repasse${count === 1 ? '' : 's'}.`];
  if (comparison) {
    const days = { from: summary.from, to: comparison.through };
    if (days.to < summary.to) {
      facts.push(`Até ${formatBrazilianDay(days.to)}: ${formatBrl(comparison.cents)}.`);
    }
    const before = rangeText(yearEarlier(days), 'pt');
    facts.push(`Um ano antes (${before}): ${formatBrl(comparison.previousCents)}.`);
  }
  sheet.paragraph(facts.join(' '), { size: 10, color: INK.muted });

  const warnings = [
    town.fictional && 'Demonstração: o município e todos os valores são fictícios.',
    narrowingText(filter, summary.programs),
    gapsSentence(summary.gaps),
  ];
  for (const warning of warnings) {
    if (warning) {
      sheet.paragraph(warning, { bold: true, color: INK.attention });
    }
  }
}

function drawPrograms(sheet: Sheet, { programs, count, totalCents }: TransfersSummary) {
  const shares = programShares(programs);
  const percent = (share?: number) => (share === undefined ? '' : `${formatDecimal(share, 1)}%`);
  sheet.heading('Por programa', 60);
  return drawTable(
    sheet,
    [
      { title: 'Programa' },
      { title: 'Repasses', width: 56, figures: true },
      { title: 'Fatia', width: 50, figures: true },
      NET_COLUMN,
    ],
    programs.map((program, index) => [
      programName(program, 'pt'),
      formatDecimal(program.count, 0),
      percent(shares?.[index]),
      formatReais(program.cents),
    ]),
    ['Total', formatDecimal(count, 0), '', formatReais(totalCents ?? 0)],
  );
}

async function drawTransfers(sheet: Sheet, { transfers, summary }: Statement) {
  sheet.heading('Cada repasse', 60);
  if (transfers.length > MOST_LISTED) {
    sheet.paragraph('São muitos para este extrato. A planilha do mesmo período traz todos.');
    return;
  }
  await drawTable(
    sheet,
    [
      { title: 'Data', width: 56 },
      { title: 'Programa' },
      { title: 'Parcela ou período', width: 108 },
      { title: 'Ordem bancária', width: 76 },
      { ...NET_COLUMN, width: 88 },
    ],
    transfers.map(transfer => [
      formatBrazilianDay(transfer.date),
      programName(transfer, 'pt'),
      transfer.period
        ? `${transfer.period}º decêndio do mês`
        : ((transfer.instalment && instalmentText(transfer.instalment, 'pt')) ?? ''),
      transfer.bankOrder ?? '',
      formatReais(transfer.amountCents),
    ]),
    ['Total', '', '', '', formatReais(summary.totalCents ?? 0)],
  );
}

export async function writeStatement(statement: Statement): Promise<Buffer> {
  const { town, filter, today, summary } = statement;
  const sheet = new Sheet(`${filterTitle(filter)}, ${townText(town, 'pt')}`);
  drawMasthead(sheet, statement);
  drawHeadline(sheet, statement);
  if (summary.count > 0) {
    sheet.heading('Ao longo do período', CHART_HEIGHT);
    drawChart(sheet, chartBars(summary.months));
    await drawPrograms(sheet, summary);
    await drawTransfers(sheet, statement);
  }

  const sources = sourcesOf(filter).map(source => TRANSFER_SOURCE_NAMES[source].pt);
  sheet.heading('De onde vêm estes números', 76);
  for (const note of [
    `Fonte: ${sources.join('; ')}.`,
    SCOPE_NOTES[filter.scope ?? 'federal'],
    'A data é a da emissão da ordem bancária; o crédito na conta pode vir alguns dias depois. ' +
      'O Fundeb não informa dias, e aparece no fim de cada período de dez dias (decêndio).',
  ]) {
    sheet.paragraph(note, { color: INK.muted });
  }
  return sheet.finish(`${townText(town, 'pt')}  ·  Emitido em ${formatBrazilianDay(today)}`);
}
