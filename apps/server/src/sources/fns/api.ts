import { sixDigitCode } from '@monitor-fiscal/domain';
import * as z from 'zod';
import type { ReadContext, Town } from '../source';

const BASE_URL = 'https://consultafns.saude.gov.br/recursos/';
const PAUSE_MS = 800;
const FUND_TO_FUND = '2';

/** The largest page the service is known to serve. */
const PAGE_SIZE = '1000';

/** Every reply wraps its content in `resultado`. */
export async function askFns<Result>(
  { client }: ReadContext,
  route: string,
  query: Record<string, string>,
  schema: z.ZodType<Result>,
): Promise<Result> {
  const search = new URLSearchParams(query).toString();
  const url = BASE_URL + route + (search && `?${search}`);
  const reply = await client.json({ url, pauseMs: PAUSE_MS }, z.object({ resultado: schema }));
  return reply.resultado;
}

/** The page number it echoes starts at 0 on some routes and at 1 on others, so it is not read. */
export const pageOfRows = <Row extends z.ZodType>(row: Row) =>
  z.object({ dados: z.array(row), total: z.int().min(0), totalPaginas: z.int().min(0) });

export const detailQuery = (town: Town, year: number) => ({
  ano: String(year),
  tipoConsulta: FUND_TO_FUND,
  estado: town.state,
  municipio: sixDigitCode(town.id),
  page: '1',
  count: PAGE_SIZE,
});
