import { municipalityIdSchema, STATES, timeZoneOfState } from '@monitor-fiscal/domain';
import * as z from 'zod';
import type { SourceClient } from '../client';
import { expectShape, SourceFailure } from '../failure';
import { cnpjField, nameField } from '../payments';
import type { Town } from '../source';

const ENTITIES_URL = 'https://apidatalake.tesouro.gov.br/ords/cdwhprd/siconfi/tt/entes';
const TREASURY_PAUSE_MS = 1100;
const MAX_PAGES = 20;

const pageSchema = z.object({
  items: z.array(z.looseObject({ esfera: z.string() })),
  hasMore: z.boolean(),
});

const townSchema = z
  .object({
    cod_ibge: z.int().transform(String).pipe(municipalityIdSchema),
    ente: nameField,
    uf: z.enum(STATES),
    cnpj: cnpjField,
  })
  .transform((row): Town => ({
    id: row.cod_ibge,
    name: row.ente,
    state: row.uf,
    cnpj: row.cnpj,
    timeZone: timeZoneOfState(row.uf),
  }));

/** Every municipality in the Treasury's list of federated entities. */
export async function readRegistry(client: SourceClient): Promise<Town[]> {
  const towns = new Map<string, Town>();
  let offset = 0;
  for (let asked = 0; asked < MAX_PAGES; asked++) {
    const url = offset === 0 ? ENTITIES_URL : `${ENTITIES_URL}?offset=${offset}`;
    const { items, hasMore } = await client.json({ url, pauseMs: TREASURY_PAUSE_MS }, pageSchema);
    for (const item of items.filter(each => each.esfera.trim() === 'M')) {
      const town = expectShape(townSchema, item, 'The municipality registry');
      towns.set(town.id, town);
    }
    if (!hasMore) {
      if (towns.size === 0) {
        throw new SourceFailure('inconsistent', 'The municipality registry came empty');
      }
      return [...towns.values()];
    }
    offset += items.length;
  }
  throw new SourceFailure('inconsistent', 'The municipality registry never reached its last page');
}
