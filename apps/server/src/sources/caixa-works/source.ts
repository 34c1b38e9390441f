import { asSentence } from '@monitor-fiscal/domain';
import { expectShape } from '../failure';
import { optionalDay, type WorkRecord } from '../projectRecords';
import { SideRequests } from '../sideRequests';
import type { NationalSource, Reading } from '../source';
import { stableId } from '../stableId';
import { type Contract, readContracts } from './contracts';
import { readProgress } from './status';
import { readLoads } from './tables';

function describe(contract: Contract) {
  return {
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
    const obrasGov = new SideRequests();
    if (works.size > 0) {
      for (const contract of await readContracts(client, new Set(works.keys()))) {
        const progress = await readProgress(client, obrasGov, contract);
        works.get(contract.townId)?.push({ ...describe(contract), ...progress });
      }
    }

    function readingOf(records: WorkRecord[] | undefined): Reading<WorkRecord> {
      const unknown = records?.filter(record => record.siteUnknown).length;
      if (records && unknown) {
        // With no memo of this load, the next run asks again.
        const warning = `ObrasGov did not tell the state of ${unknown} work(s). ${obrasGov.firstCause}`;
        return { records, dataUpTo, memo: '', warnings: [warning] };
      }
      return { records: records ?? 'unchanged', dataUpTo, memo: load };
    }
    return new Map(requests.map(({ town }) => [town.id, readingOf(works.get(town.id))]));
  },
};
