import * as z from 'zod';
import type { SourceClient } from '../client';
import { SourceFailure } from '../failure';

const BASE = 'https://apidatalake.tesouro.gov.br/ords/cdwhprd/siconfi/tt/';
/** The Treasury allows one request a second. */
const PAUSE_MS = 1000;
/** At 5,000 rows a page, far more than a state capital's books. */
const MAX_PAGES = 100;

const BRASILIA = '5300108';
export const FEDERAL_DISTRICT = '53';

/** Brasília has no city hall: the Federal District governs it, and files its accounts. */
export const entityOf = (townId: string) => (townId === BRASILIA ? FEDERAL_DISTRICT : townId);

/** One town and one year. */
export interface Scope {
  client: SourceClient;
  /** The town's IBGE code, or the Federal District's. */
  entityId: string;
  year: number;
}

/** Every row of every route names its town and year. */
export const scopedRow = z.object({ cod_ibge: z.int(), exercicio: z.int() });

interface Query<Row> {
  route: string;
  parameters: Record<string, string | number>;
  row: z.ZodType<Row>;
  /** What each row must repeat, in case the service ignored a filter. */
  echoes?: Partial<Row>;
}

/** Pages by offset: the reply's own links point at an internal host. */
export async function readRows<Row extends z.infer<typeof scopedRow>>(
  { client, entityId, year }: Scope,
  { route, parameters, row, echoes }: Query<Row>,
): Promise<Row[]> {
  const query = Object.entries({ id_ente: entityId, ...parameters })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  const pageSchema = z.object({
    items: z.array(row),
    hasMore: z.boolean(),
    count: z.int(),
    offset: z.int(),
  });
  const expected = Object.entries({ cod_ibge: Number(entityId), exercicio: year, ...echoes });
  const refusal = (fault: string) => new SourceFailure('inconsistent', `Siconfi ${route} ${fault}`);

  const rows: Row[] = [];
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const url = `${BASE}${route}?${query}${pages > 0 ? `&offset=${rows.length}` : ''}`;
    const { items, hasMore, count, offset } = await client.json(
      { url, pauseMs: PAUSE_MS },
      pageSchema,
    );
    const cutShort = items.length === 0 && (hasMore || pages > 0);
    if (cutShort || count !== items.length || offset !== rows.length) {
      throw refusal('sent an incomplete page');
    }
    for (const item of items) {
      const [field] = expected.find(([name, value]) => item[name as keyof Row] !== value) ?? [];
      if (field) {
        throw refusal(`sent rows with a ${field} that was not asked for`);
      }
      rows.push(item);
    }
    if (!hasMore) {
      return rows;
    }
  }
  throw refusal(`sent more than ${MAX_PAGES} pages`);
}
