import { type Cents, formatBrl, sumCents } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { SourceFailure } from '../failure';
import { reaisField } from '../fields';
import { nameField } from '../payments';
import type { ReadContext, Town } from '../source';

const DETAIL_URL =
  'https://apiapex.tesouro.gov.br/aria/v1/transferencias_constitucionais/custom/por_estado_municipio_detalhe';
const TIMEOUT_MS = 180_000;

/** The Treasury numbers the states from 1 in this order, which is neither IBGE's nor the alphabet's. */
const TREASURY_STATES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'.split(' ');

const TRANSFER_TYPES = { FUNDEB: '10', 'AJUSTE FUNDEB': '14' };
type TransferType = keyof typeof TRANSFER_TYPES;

const periodField = reaisField.nullable().transform(cents => cents ?? 0);
const replySchema = z.object({
  status: z.literal('ok'),
  registros: z.array(
    z.object({
      AN_DISTRIBUICAO: z.string(),
      ME_DISTRIBUICAO: z.string().regex(/^(0?[1-9]|1[0-2])$/, 'expected a month'),
      CO_IBGE: z.int(),
      SG_DETALHE: nameField,
      VA_PRIMEIRO_DEC: periodField,
      VA_SEGUNDO_DEC: periodField,
      VA_TERCEIRO_DEC: periodField,
      TOTAL: reaisField,
    }),
  ),
});

/** One origin's month. */
export interface FundebLine {
  type: TransferType;
  /** Such as `ICMS` or `COUN VAAT`. */
  origin: string;
  month: number;
  periods: Cents[];
}

/** `FUNDEB/COUN VAAT`, or `FUNDEB - FUNDEB - FTI`: only the first separator divides. */
function splitLabel(label: string) {
  const [, type = label, origin = ''] = /^(.+?)(?:\/| - )(.*)$/.exec(label) ?? [];
  return { type: type.trim().toUpperCase(), origin: origin.trim().toUpperCase() };
}

const inconsistent = (how: string) => new SourceFailure('inconsistent', `The Treasury ${how}`);

/** The lines of one transfer type. The parameters are upper case: any other is silently ignored. */
export async function readFundebLines(
  type: TransferType,
  town: Town,
  siafiCode: string,
  { client, year }: ReadContext,
): Promise<FundebLine[]> {
  const query = new URLSearchParams({
    P_ESTADO: String(TREASURY_STATES.indexOf(town.state) + 1),
    P_MUNICIPIOS: String(Number(siafiCode)),
    P_ANO: String(year),
    P_TRANSFERENCIA: TRANSFER_TYPES[type],
  });
  const request = { url: `${DETAIL_URL}?${query}`, headers: { accept: '*/*' } };
  const { registros } = await client.json({ ...request, timeoutMs: TIMEOUT_MS }, replySchema);

  const lines = new Map<string, FundebLine>();
  for (const row of registros) {
    if (String(row.CO_IBGE) !== town.id || row.AN_DISTRIBUICAO !== String(year)) {
      throw inconsistent(`sent another town or year (${row.CO_IBGE})`);
    }
    const label = splitLabel(row.SG_DETALHE);
    const isFundeb = Object.hasOwn(TRANSFER_TYPES, label.type);
    if (isFundeb ? !label.origin : /FUNDEB|COUN|VAA/i.test(row.SG_DETALHE)) {
      const message = `The Treasury changed at field SG_DETALHE: "${row.SG_DETALHE}" is no label we know`;
      throw new SourceFailure('changed', message);
    }
    if (label.type !== type) {
      continue;
    }
    const month = Number(row.ME_DISTRIBUICAO);
    const key = `${label.origin} in ${month}/${year}`;
    const periods = [row.VA_PRIMEIRO_DEC, row.VA_SEGUNDO_DEC, row.VA_TERCEIRO_DEC];
    const sum = sumCents(periods, cents => cents);
    if (sum !== row.TOTAL) {
      const figures = `${formatBrl(sum)}, but its own total is ${formatBrl(row.TOTAL)}`;
      throw inconsistent(`sent periods of ${key} that add up to ${figures}`);
    }
    if (lines.has(key)) {
      throw inconsistent(`sent ${key} twice`);
    }
    lines.set(key, { type, origin: label.origin, month, periods });
  }
  return [...lines.values()];
}
