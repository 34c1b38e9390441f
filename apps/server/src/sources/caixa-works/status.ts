import { foldText } from '@monitor-fiscal/domain';
import type { WorkState } from '@monitor-fiscal/domain/works';
import * as z from 'zod';
import type { SourceClient } from '../client';
import { lookUpRows } from '../pagedLookUp';
import type { WorkRecord } from '../projectRecords';
import type { SideRequests } from '../sideRequests';
import type { Contract } from './contracts';

const PROJECTS = 'https://api-publica.obrasgov.gestao.gov.br/obras/projeto-investimento';
const projectSchema = z.object({
  id_projeto_investimento: z.string(),
  situacao: z.string().nullable(),
});

/** Only ObrasGov says that a site has stopped. */
async function readSiteSituations(client: SourceClient, contract: Contract): Promise<string[]> {
  const key = 'id_projeto_investimento';
  const situations: string[] = [];
  for (const id of contract.projectIds) {
    const rows = await lookUpRows(client, {
      url: PROJECTS,
      by: [key, id],
      row: projectSchema,
      key,
    });
    situations.push(foldText(rows[0]?.situacao ?? ''));
  }
  return situations;
}

function statusOfSites(sites: string[]): WorkState['reportedStatus'] | undefined {
  const live = sites.filter(site => site !== 'cancelada');
  if (sites.length > 0 && live.every(site => site === 'concluida')) {
    return live.length > 0 ? 'completed' : 'cancelled';
  }
  return live.some(site => site === 'paralisada' || site === 'inacabada') ? 'paralyzed' : undefined;
}

/** The first rule that fits decides. ObrasGov is asked only about contracts that are still open. */
export async function readProgress(
  client: SourceClient,
  obrasGov: SideRequests,
  contract: Contract,
): Promise<Pick<WorkRecord, 'reportedStatus' | 'pctComplete' | 'siteUnknown'>> {
  const situation = foldText(contract.situation ?? '');
  const accountsApproved = /prestacao de contas (aprovada|concluida)/.test(situation);
  const pctComplete = contract.pct ?? (accountsApproved ? 100 : null);
  const state = (reportedStatus: WorkState['reportedStatus']) => ({ reportedStatus, pctComplete });
  if (/cancelado|anulado|rescindido/.test(situation)) {
    return state('cancelled');
  }
  if (accountsApproved || pctComplete === 100) {
    return state('completed');
  }

  const reply =
    contract.projectIds.length > 0
      ? await obrasGov.attempt(() => readSiteSituations(client, contract))
      : { answer: [] };
  const hasBegun = (pctComplete ?? 0) > 0 || contract.measured;
  const isOver = pctComplete === null && situation.includes('prestacao de contas');
  const ofContract = isOver ? 'completed' : hasBegun ? 'in_progress' : 'not_started';
  return reply
    ? state(statusOfSites(reply.answer) ?? ofContract)
    : { ...state(ofContract), siteUnknown: true };
}
