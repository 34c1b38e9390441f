import { foldText, sixDigitCode } from '@monitor-fiscal/domain';
import * as z from 'zod';
import type { SourceClient } from '../client';
import { SourceFailure } from '../failure';
import type { WorkRecord } from '../projectRecords';
import type { Town, TownSource } from '../source';
import {
  belongsToOthers,
  detailSchema,
  type ListItem,
  listItemSchema,
  toWorkRecord,
  warningsAbout,
} from './detail';

const BASE = 'https://sismobcidadao.saude.gov.br/api/public';
const PAUSE_MS = 250;
/** The largest page that the API serves, and far more than any town has. */
const MAX_WORKS = 2000;

const pageSchema = z.object({ content: z.array(listItemSchema), totalElements: z.int().min(0) });
const placesSchema = z.array(z.object({ nome: z.string(), ibge: z.union([z.string(), z.int()]) }));

/** No IBGE code comes back. Where the name is spelled otherwise, the source's own index decides. */
async function areAllIn(town: Town, items: ListItem[], client: SourceClient): Promise<boolean> {
  const [name, ...others] = new Set(items.map(item => foldText(item.municipio)));
  if (others.length > 0 || items.some(item => item.uf.toUpperCase() !== town.state)) {
    return false;
  }
  if (name === undefined || name === foldText(town.name)) {
    return true;
  }
  const query = new URLSearchParams({
    ufIbge: town.id.slice(0, 2),
    query: items[0]?.municipio ?? name,
  });
  const url = `${BASE}/endereco/municipios?${query.toString()}`;
  const places = await client.json({ url, pauseMs: PAUSE_MS }, placesSchema);
  return places.some(
    ({ nome, ibge }) => foldText(nome) === name && String(ibge).startsWith(sixDigitCode(town.id)),
  );
}

async function listWorksOf(town: Town, client: SourceClient): Promise<ListItem[]> {
  // With all seven digits the reply is a valid, empty list.
  const url = `${BASE}/obras?municipioIbge=${sixDigitCode(town.id)}&size=${MAX_WORKS}&page=0`;
  const { content, totalElements } = await client.json({ url, pauseMs: PAUSE_MS }, pageSchema);
  if (!(await areAllIn(town, content, client))) {
    throw new SourceFailure('inconsistent', "SISMOB listed another municipality's works");
  }
  const items = [...new Map(content.map(item => [item.propostaId, item])).values()];
  if (items.length !== totalElements) {
    const message = `SISMOB listed ${items.length} work(s) of the ${totalElements} it announced`;
    throw new SourceFailure('inconsistent', message);
  }
  return items;
}

export const sismobSource: TownSource<WorkRecord> = {
  id: 'sismob',
  yearly: false,
  async read({ town }, { client }) {
    const records: WorkRecord[] = [];
    const warnings: string[] = [];
    for (const item of await listWorksOf(town, client)) {
      const url = `${BASE}/obras/${item.propostaId}`;
      const detail = await client.json({ url, pauseMs: PAUSE_MS }, detailSchema);
      if (detail.coSeqProposta !== item.propostaId) {
        throw new SourceFailure('inconsistent', `SISMOB sent another work for ${item.propostaId}`);
      }
      if (!belongsToOthers(detail)) {
        records.push(toWorkRecord(town, item, detail));
        warnings.push(...warningsAbout(detail));
      }
    }
    return { records, warnings };
  },
};
