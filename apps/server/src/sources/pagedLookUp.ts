import * as z from 'zod';
import type { SourceClient } from './client';
import { expectShape, SourceFailure } from './failure';

const PAGE_SIZE = 200;
const MAX_ROWS = 2000;
const PAUSE_MS = 350;

const envelopeSchema = z.object({
  data: z.array(z.record(z.string(), z.unknown())),
  total_items: z.int().min(0),
});

interface LookUp<Row> {
  url: string;
  /** The field to filter on, and its value. */
  by: [field: string, value: string | number];
  row: z.ZodType<Row>;
  /** Tells rows apart. */
  key: keyof Row;
}

/**
 * Every row of a filter on the Transferegov and ObrasGov APIs. They answer a filter they do not
 * know with the whole country, so each row must carry the value that was asked for.
 */
export async function lookUpRows<Row>(
  client: SourceClient,
  { url, by: [field, value], row, key }: LookUp<Row>,
): Promise<Row[]> {
  const route = url.slice(url.lastIndexOf('/'));
  const rows = new Map<unknown, Row>();
  for (let page = 1; ; page++) {
    const query = `${field}=${encodeURIComponent(value)}&pagina=${page}&tamanho_da_pagina=${PAGE_SIZE}`;
    const reply = await client.json({ url: `${url}?${query}`, pauseMs: PAUSE_MS }, envelopeSchema);
    if (reply.data.some(each => String(each[field]) !== String(value))) {
      throw new SourceFailure('inconsistent', `${route} ignored the filter on ${field}`);
    }
    if (reply.total_items > MAX_ROWS) {
      throw new SourceFailure(
        'inconsistent',
        `${route} has over ${MAX_ROWS} rows for one ${field}`,
      );
    }
    const sizeBefore = rows.size;
    for (const each of reply.data) {
      const parsed = expectShape(row, each, route);
      rows.set(parsed[key], parsed);
    }
    if (rows.size === reply.total_items) {
      return [...rows.values()];
    }
    if (rows.size === sizeBefore || rows.size > reply.total_items) {
      const counts = `${rows.size} distinct row(s) of the ${reply.total_items} it announced`;
      throw new SourceFailure('inconsistent', `${route} gave ${counts}`);
    }
  }
}
