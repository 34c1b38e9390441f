import { asSentence } from '@monitor-fiscal/domain';
import type { SourceClient } from '../client';
import { expectShape } from '../failure';
import { optionalDay, type WorkRecord } from '../projectRecords';
import type { NationalSource, Reading } from '../source';
import { stableId } from '../stableId';
import { type Contract, readContracts } from './contracts';
import { readProgress } from './status';
import { readLoads } from './tables';

async function toWorkRecord(client: SourceClient, contract: Contract): Promise<WorkRecord> {
  return {
    ...(await readProgress(client, contract)),
    id: stableId('caixa-works', contract.townId, contract.number),
    name: asSentence(contract.object ?? `Contrato ${contract.number}`),
    plannedStart: contract.startsOn,
    plannedEnd: contract.endsOn,
    originalEnd: contract.originallyEndsOn,
    sourceStatus: contract.situation,
    sourceUpdatedOn: contract.updatedOn,
    valueCents: contract.valueCents,
    sourceRef: contract.number,
  };
}

export const caixaWorksSource: NationalSource<WorkRecord> = {
  id: 'caixa-works',
  yearly: false,
  async read(requests, { client }) {
    // A tiny file dates the whole set, and saves downloading the rest when it has not changed.
    const load = (await readLoads(client))[0]?.data_carga;
    const dataUpTo = expectShape(optionalDay, load, 'data_carga') ?? undefined;
    const behind = requests.filter(({ last }) => last?.memo !== load);
    const works = new Map(behind.map(({ town }): [string, WorkRecord[]] => [town.id, []]));
    if (works.size > 0) {
      for (const contract of await readContracts(client, new Set(works.keys()))) {
        works.get(contract.townId)?.push(await toWorkRecord(client, contract));
      }
    }
    return new Map(
      requests.map(({ town }): [string, Reading<WorkRecord>] => [
        town.id,
        { records: works.get(town.id) ?? 'unchanged', dataUpTo, memo: load },
      ]),
    );
  },
};
