import { asProperName, formatBrl, type Language, type Municipality } from '../core';
import { programName } from './glossary/programs';
import type { FullTransfer } from './schemas';
import {
  accountText,
  instalmentText,
  SCOPE_NAMES,
  townText,
  TRANSFER_SOURCE_NAMES,
  whenText,
} from './wording';

const WORDS = {
  pt: {
    title: 'Repasse federal',
    cancelled: 'ORDEM CANCELADA: este valor não conta como recebido.',
    net: 'Valor líquido',
    reversal: 'Estorno',
    gross: 'Bruto',
    discount: 'Desconto',
    issued: 'Ordem emitida em',
    period: 'Período',
    order: 'Ordem bancária',
    payee: 'Favorecido',
    account: 'Conta',
    source: 'Fonte',
  },
  en: {
    title: 'Federal transfer',
    cancelled: 'CANCELLED ORDER: this amount does not count as received.',
    net: 'Net amount',
    reversal: 'Reversal',
    gross: 'Gross',
    discount: 'Discount',
    issued: 'Order issued on',
    period: 'Period',
    order: 'Bank order',
    payee: 'Payee',
    account: 'Account',
    source: 'Source',
  },
};

/** One transfer as a plain message that stands on its own. */
export function transferShareText(
  transfer: FullTransfer,
  town: Municipality,
  language: Language,
): string {
  const words = WORDS[language];
  const { scope, amountCents, grossCents, discountCents, instalment, payeeName } = transfer;
  const line = (label: string, value: string | null) => value && `${label}: ${value}`;
  const title = scope === 'federal' ? words.title : SCOPE_NAMES[scope][language];
  return [
    `${title} · ${townText(town, language)}`,
    transfer.withdrawn && words.cancelled,
    programName(transfer, language),
    instalment && instalmentText(instalment, language),
    line(amountCents < 0 ? words.reversal : words.net, formatBrl(amountCents)),
    ...(grossCents !== null && discountCents
      ? [line(words.gross, formatBrl(grossCents)), line(words.discount, formatBrl(discountCents))]
      : []),
    line(transfer.period ? words.period : words.issued, whenText(transfer, language)),
    line(words.order, transfer.bankOrder),
    line(words.payee, payeeName && asProperName(payeeName)),
    line(words.account, accountText(transfer, language)),
    line(words.source, TRANSFER_SOURCE_NAMES[transfer.sourceId][language]),
  ]
    .filter(Boolean)
    .join('\n');
}
