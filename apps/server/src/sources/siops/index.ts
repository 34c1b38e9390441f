import { parseBrazilianAmount, sixDigitCode } from '@monitor-fiscal/domain';
import { type IndicatorCode, INDICATORS } from '@monitor-fiscal/domain/indicators';
import * as z from 'zod';
import { expectShape, SourceFailure } from '../failure';
import { parsedText, parseJson } from '../fields';
import { bimonthlySource } from '../indicators';

const BASE = 'https://siops-consulta-publica-api.saude.gov.br/v1/indicador/municipal';

/** The ministry's code for each bimester, first to sixth. */
export const SIOPS_PERIOD_CODES = [12, 14, 1, 18, 20, 2];

const NUMBERS: [string, IndicatorCode][] = [
  ['3.2', 'health_minimum'],
  ['2.1', 'health_per_resident'],
  ['2.2', 'health_staff_share'],
  ['3.1', 'health_transfers_share'],
];

const replySchema = z.array(z.looseObject({ numero_indicador: z.string() }));
const notPublishedSchema = z.tuple([z.object({ error: z.literal('msg03') })]);
const ratioSchema = z.object({
  numerador: z.number(),
  denominador: z.number(),
  indicador_calculado: parsedText(
    text => parseBrazilianAmount(text.replace(/^\s*R\$|%\s*$/, '')),
    'a figure like 24,72 %',
  ),
});

function valueOf(row: unknown, number: string, code: IndicatorCode): number {
  const what = `SIOPS indicator ${number}`;
  const ratio = expectShape(ratioSchema, row, what);
  const hundredths = ratio.indicador_calculado;
  const isMoney = INDICATORS[code].unit === 'brl';
  const computed = (ratio.numerador / ratio.denominador) * (isMoney ? 100 : 10_000);
  if (Math.abs(computed - hundredths) > 1) {
    throw new SourceFailure('inconsistent', `${what} is not its numerator over its denominator`);
  }
  return isMoney ? hundredths : hundredths / 100;
}

export const siops = bimonthlySource('siops', async (town, bimester, { client, year }) => {
  const { status, body } = await client.bytes({
    url: `${BASE}/${sixDigitCode(town.id)}/${year}/${SIOPS_PERIOD_CODES[bimester - 1]}`,
    pauseMs: 1000,
    accept: [204, 404],
  });
  if (status === 204) {
    return [];
  }
  const reply = parseJson(body, 'SIOPS');
  if (status === 404) {
    // Any other 404 means the route has moved, and must not pass for "not published".
    expectShape(notPublishedSchema, reply, "SIOPS's HTTP 404");
    return [];
  }
  const rows = expectShape(replySchema, reply, 'SIOPS');
  if (rows.length === 0) {
    return [];
  }
  return NUMBERS.flatMap(([number, code]) => {
    const [row, repeat] = rows.filter(each => each.numero_indicador === number);
    if (!row || repeat) {
      throw new SourceFailure('changed', `SIOPS did not send indicator ${number} exactly once`);
    }
    return row.denominador === 0
      ? []
      : { code, value: valueOf(row, number, code), ownMinimum: null };
  });
});
