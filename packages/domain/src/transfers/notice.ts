import { formatBrazilianDay, formatBrl, joined, type Municipality, sumCents } from '../core';
import type { Coverage } from './coverage';
import { programName } from './glossary/programs';
import type { DayRange } from './periods';
import type { Gaps, TransferNotice, FullTransfer } from './schemas';
import { rangeText, townText, TRANSFER_SOURCE_NAMES, whenText, yearsText } from './wording';

/** Says, in an exported document, which sources and years its figures lack. */
export function gapsSentence(gaps: Gaps): string | null {
  const missing = gaps.map(
    gap => `${TRANSFER_SOURCE_NAMES[gap.sourceId].pt}, ${yearsText(gap.years, 'pt')}`,
  );
  return gaps.length > 0
    ? `Ainda sem dados neste período, e fora do total: ${missing.join('; ')}.`
    : null;
}

function releaseLine(transfer: FullTransfer): string {
  const order = transfer.bankOrder ? `, ordem bancária ${transfer.bankOrder}` : '';
  const amount = formatBrl(transfer.amountCents);
  return `• ${whenText(transfer, 'pt')}: ${programName(transfer, 'pt')}, ${amount}${order}`;
}

/**
 * Lei 9.452/1997, art. 2: the city hall tells the parties, unions and business bodies seated in
 * the town about federal money released to it. A legal text, so it is always in Portuguese.
 */
export function draftNotice(
  town: Municipality,
  range: DayRange,
  transfers: FullTransfer[],
  coverage: Coverage,
): TransferNotice {
  const releases = transfers
    .filter(transfer => transfer.amountCents > 0)
    .sort((a, b) => a.date.localeCompare(b.date) || b.amountCents - a.amountCents);
  const totalCents = sumCents(releases, release => release.amountCents);
  const gaps = coverage.gaps(range);
  const sources = coverage.sources.map(source => TRANSFER_SOURCE_NAMES[source].pt);
  const when = `${range.from === range.to ? 'em' : 'de'} ${rangeText(range, 'pt')}`;

  const paragraphs = [
    'NOTIFICAÇÃO DE LIBERAÇÃO DE RECURSOS FEDERAIS',
    `A Prefeitura de ${townText(town, 'pt')}, em cumprimento ao art. 2º da Lei nº 9.452, de 20 de ` +
      'março de 1997, notifica os partidos políticos, os sindicatos de trabalhadores e as ' +
      'entidades empresariais com sede no município da liberação dos seguintes recursos ' +
      `federais, ${when}:`,
    releases.map(releaseLine).join('\n'),
    `Total: ${formatBrl(totalCents)}`,
    `Esta notificação abrange apenas os repasses de saúde e educação publicados por: ` +
      `${joined(sources, 'pt')}. Do Fundeb, inclui só a complementação da União. Os valores são ` +
      'líquidos, e as datas são as de emissão das ordens bancárias.',
    gapsSentence(gaps),
    `${town.name}, ${formatBrazilianDay(coverage.today)}.`,
    '[Nome e cargo de quem assina]',
  ];
  const text = releases.length > 0 ? paragraphs.filter(Boolean).join('\n\n') : null;
  return { text, count: releases.length, totalCents, gaps };
}
